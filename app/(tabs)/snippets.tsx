export { SnippetListScreen as default } from "~/components/snippets/SnippetListScreen";
