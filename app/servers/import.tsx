export { ServerImportScreen as default } from "~/components/server-import/ServerImportScreen";
