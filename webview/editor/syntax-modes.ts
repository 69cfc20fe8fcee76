import {
  HighlightStyle,
  StreamLanguage,
  type StreamParser,
  syntaxHighlighting,
} from "@codemirror/language";
import { diff } from "@codemirror/legacy-modes/mode/diff";
import { dockerFile } from "@codemirror/legacy-modes/mode/dockerfile";
import { json, typescript } from "@codemirror/legacy-modes/mode/javascript";
import { lua } from "@codemirror/legacy-modes/mode/lua";
import { nginx } from "@codemirror/legacy-modes/mode/nginx";
import { properties } from "@codemirror/legacy-modes/mode/properties";
import { python } from "@codemirror/legacy-modes/mode/python";
import { shell } from "@codemirror/legacy-modes/mode/shell";
import { toml } from "@codemirror/legacy-modes/mode/toml";
import { xml } from "@codemirror/legacy-modes/mode/xml";
import { yaml } from "@codemirror/legacy-modes/mode/yaml";
import type { Extension } from "@codemirror/state";
import { tags } from "@lezer/highlight";
import type { Syntax } from "~/lib/editor/syntax";

const PARSERS: Record<Syntax, StreamParser<unknown>> = {
  diff,
  dockerfile: dockerFile,
  ini: properties,
  javascript: typescript,
  json,
  lua,
  nginx,
  python,
  shell,
  toml,
  xml,
  yaml,
};

const HIGHLIGHT_STYLE = HighlightStyle.define([
  { tag: [tags.comment, tags.meta], color: "var(--muted-foreground)" },
  { tag: [tags.keyword, tags.heading, tags.tagName], color: "var(--memory)" },
  {
    tag: [tags.atom, tags.propertyName, tags.definition(tags.variableName)],
    color: "var(--primary)",
  },
  { tag: [tags.string, tags.quote, tags.inserted], color: "var(--success)" },
  { tag: [tags.number, tags.bool], color: "var(--warning)" },
  {
    tag: [tags.typeName, tags.standard(tags.variableName), tags.special(tags.variableName)],
    color: "var(--rx)",
  },
  { tag: [tags.deleted, tags.invalid], color: "var(--destructive)" },
]);

export function createSyntaxExtension(syntax: Syntax | null): Extension {
  return syntax
    ? [StreamLanguage.define(PARSERS[syntax]), syntaxHighlighting(HIGHLIGHT_STYLE)]
    : [];
}
