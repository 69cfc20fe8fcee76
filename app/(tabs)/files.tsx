export { FilesScreen as default } from "~/components/files/FilesScreen";
