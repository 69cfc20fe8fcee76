export { KeyListScreen as default } from "~/components/keys/KeyListScreen";
