export { NewSnippetScreen as default } from "~/components/snippet-form/NewSnippetScreen";
