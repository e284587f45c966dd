import MarkdownIt, { type Token } from 'markdown-it';

export interface InlineText {
  /** Without Markdown syntax or emoji. */
  text: string;
  /** The parts of `text` that are bold or linked. */
  highlights: string[];
}

export interface Line extends InlineText {
  kind: 'heading' | 'listItem' | 'paragraph';
  /** The level of a heading, or the indentation in columns of another line. */
  depth: number;
  followsBlankLine: boolean;
}

export interface Table {
  kind: 'table';
  rows: InlineText[][];
}

const TAB_AS_SPACES = '    ';
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const FENCE_MARKER = /^(?:```|~~~)[a-z]*/;
const LIST_MARKER =
  /^(?:(?:[-*+–—]|\d{1,2}[.)])\s+(?:\[[ x]\]\s)?|[•●▪‣·◦○☐]\s*|\d\uFE0F?\u20E3)/iu;
const NESTED_LIST_MARKER = /^[◦○]/;
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\uFE0F|\u200D/gu;
const ARROW = /➡|➔|⇒|-?->/gu;
const CITATION = /\[\d+\]/g;
const HTML_LINE_BREAK = /<br ?\/?>/gi;
const HTML_FORMATTING_TAG = /<\/?(?:b|i|u|p|em|strong|span|sup|li|ul)>/gi;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const OUTER_PIPES = /^\||\|$/g;
const CELL_SEPARATOR = /(?<!\\)\|/;
const HIGHLIGHT_TAGS = ['strong', 'a'];

// Assistants write "---" between days, which as a setext underline would turn the preceding stop
// into a heading. A link reference definition would swallow a line such as "[9:00]: Luigi's".
const markdown = new MarkdownIt().disable(['lheading', 'reference', 'fence']);

function cleanText(text: string): string {
  return text
    .replace(ARROW, '→')
    .replace(HTML_LINE_BREAK, '; ')
    .replace(HTML_FORMATTING_TAG, '')
    .replace(EMOJI, ' ')
    .replace(CITATION, '')
    .replaceAll('**', '')
    .replace(/\s+/g, ' ')
    .trim();
}

function readInlineText(source: string): InlineText {
  const highlights: string[] = [];
  let text = '';
  let highlightStart = 0;
  for (const token of markdown.parseInline(source, {})[0]?.children ?? []) {
    text += token.content;
    if (!HIGHLIGHT_TAGS.includes(token.tag)) continue;
    if (token.nesting === -1) highlights.push(cleanText(text.slice(highlightStart)));
    highlightStart = text.length;
  }
  return { text: cleanText(text), highlights: highlights.filter(Boolean) };
}

function measureIndentation(sourceLine: string): number {
  const expandedLine = sourceLine.replaceAll('\t', TAB_AS_SPACES);
  const content = expandedLine.trimStart();
  return expandedLine.length - content.length + (NESTED_LIST_MARKER.test(content) ? 1 : 0);
}

/** Pasted text is indented and bulleted in ways that Markdown reads as code or as a paragraph. */
function normalizeSourceLine(sourceLine: string): string {
  return sourceLine.trim().replace(FENCE_MARKER, '').replace(LIST_MARKER, '- ');
}

function readPipeRow(sourceLine: string): InlineText[] {
  return sourceLine.trim().replace(OUTER_PIPES, '').split(CELL_SEPARATOR).map(readInlineText);
}

/** For a table that is not valid Markdown: copied from a rendered page, or without its header. */
function appendRow(blocks: (Line | Table)[], row: InlineText[]): void {
  const lastBlock = blocks.at(-1);
  if (lastBlock?.kind === 'table') lastBlock.rows.push(row);
  else blocks.push({ kind: 'table', rows: [row] });
}

function appendLines(
  blocks: (Line | Table)[],
  inline: Token,
  parent: Token,
  sourceLines: string[],
): void {
  for (const [offset, content] of inline.content.split('\n').entries()) {
    const lineIndex = (inline.map?.[0] ?? 0) + offset;
    const sourceLine = sourceLines[lineIndex] ?? '';
    const line = {
      ...readInlineText(content),
      depth: measureIndentation(sourceLine),
      followsBlankLine: !sourceLines[lineIndex - 1]?.trim(),
    };
    if (!LETTER_OR_DIGIT.test(line.text)) continue;

    if (parent.type === 'heading_open') {
      blocks.push({ ...line, kind: 'heading', depth: parent.markup.length });
    } else if (content.startsWith('|')) {
      appendRow(blocks, readPipeRow(sourceLine));
    } else if (content.includes('\t')) {
      appendRow(blocks, sourceLine.split('\t').map(readInlineText));
    } else {
      blocks.push({
        ...line,
        kind: LIST_MARKER.test(sourceLine.trim()) ? 'listItem' : 'paragraph',
      });
    }
  }
}

/** Reads Markdown or plain text as a flat sequence of lines and tables. */
export function readBlocks(text: string): (Line | Table)[] {
  const sourceLines = text.split(LINE_BREAK);
  const tokens = markdown.parse(sourceLines.map(normalizeSourceLine).join('\n'), {});
  const blocks: (Line | Table)[] = [];
  let tableRows: InlineText[][] = [];
  for (const [index, token] of tokens.entries()) {
    const parent = tokens[index - 1];
    if (token.type === 'table_open') {
      tableRows = [];
      blocks.push({ kind: 'table', rows: tableRows });
    } else if (token.type === 'tr_open') {
      // markdown-it drops the cells that a row has beyond its header's.
      tableRows.push(readPipeRow(sourceLines[token.map?.[0] ?? 0] ?? ''));
    } else if (parent?.type === 'paragraph_open' || parent?.type === 'heading_open') {
      appendLines(blocks, token, parent, sourceLines);
    }
  }
  return blocks;
}

/** Whether `line` is a heading or is bold from start to end. */
export function isTitleLine(line: Line): boolean {
  const [highlight] = line.highlights;
  return line.kind === 'heading' || line.text === highlight || line.text === `${highlight}:`;
}
