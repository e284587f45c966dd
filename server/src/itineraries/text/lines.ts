import MarkdownIt from 'markdown-it';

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
const CITATION = /\[\^?\d+\^?\](?:\(\S*?\))?/g;
const HTML_LINE_BREAK = /<br ?\/?>/gi;
const HTML_FORMATTING_TAG = /<\/?(?:b|i|u|p|em|strong|span|sup|li|ul)>/gi;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const OUTER_PIPES = /^\||\|$/g;
const CELL_SEPARATOR = /(?<!\\)\|/;
const HIGHLIGHT_TAGS = ['strong', 'a'];

// As a link reference definition, a line such as "[9:00]: Luigi's" would have no text.
const markdown = new MarkdownIt().disable('reference');

function cleanText(text: string): string {
  return text
    .replace(ARROW, '→')
    .replace(HTML_LINE_BREAK, '; ')
    .replace(HTML_FORMATTING_TAG, '')
    .replace(EMOJI, ' ')
    .replaceAll('**', '')
    .replace(/\s+/g, ' ')
    .trim();
}

function readInlineText(source: string): InlineText {
  const highlights: string[] = [];
  let text = '';
  let highlightStart = 0;
  for (const token of markdown.parseInline(source.replace(CITATION, ''), {})[0]?.children ?? []) {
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

/** A selection of a rendered table has tabs where Markdown has pipes. */
function splitCells(sourceLine: string): string[] | undefined {
  const content = sourceLine.trim();
  if (content.startsWith('|')) return content.replace(OUTER_PIPES, '').split(CELL_SEPARATOR);
  return content.replace(LIST_MARKER, '').includes('\t') ? sourceLine.split('\t') : undefined;
}

function readLine(sourceLine: string, followsBlankLine: boolean): Line {
  const content = sourceLine.trim().replace(FENCE_MARKER, '');
  const tokens = markdown.parse(content.replace(LIST_MARKER, '- '), {});
  const heading = tokens.find(token => token.type === 'heading_open');
  const inlineText = readInlineText(tokens.find(token => token.type === 'inline')?.content ?? '');
  const line = { ...inlineText, followsBlankLine };
  if (heading) return { ...line, kind: 'heading', depth: heading.markup.length };
  const kind = LIST_MARKER.test(content) ? 'listItem' : 'paragraph';
  return { ...line, kind, depth: measureIndentation(sourceLine) };
}

/** Parses each line separately, since Markdown reads the indentation of pasted text as code. */
export function readBlocks(text: string): (Line | Table)[] {
  const sourceLines = text.split(LINE_BREAK);
  const blocks: (Line | Table)[] = [];
  for (const [index, sourceLine] of sourceLines.entries()) {
    if (!sourceLine.trim()) continue;
    const followsBlankLine = !sourceLines[index - 1]?.trim();
    const row = splitCells(sourceLine)?.map(readInlineText);
    const lastBlock = blocks.at(-1);
    if (!row) blocks.push(readLine(sourceLine, followsBlankLine));
    else if (lastBlock?.kind === 'table' && !followsBlankLine) lastBlock.rows.push(row);
    else blocks.push({ kind: 'table', rows: [row] });
  }
  return blocks.filter(block => block.kind === 'table' || LETTER_OR_DIGIT.test(block.text));
}

/** Whether `line` is a heading or is bold from start to end. */
export function isTitleLine(line: Line): boolean {
  const [highlight] = line.highlights;
  return line.kind === 'heading' || line.text === highlight || line.text === `${highlight}:`;
}
