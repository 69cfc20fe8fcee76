export { FileScreen as default } from "~/components/editor/FileScreen";
