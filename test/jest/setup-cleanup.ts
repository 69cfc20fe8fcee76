import { runCleanups } from "~/test/cleanup";

afterEach(runCleanups);
