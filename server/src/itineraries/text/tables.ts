import { findKey, mapValues } from 'es-toolkit';
import { readDayHeading } from './dayHeadings.js';
import type { InlineText, Line, Table } from './lines.js';
import { separateListedNames } from './punctuation.js';
import { findStopNames } from './stopNames.js';
import { matchWords, STOP_LABELS } from './vocabulary.js';

/** In order of precedence: a "Time of day" column holds times, not days. */
const COLUMN_WORDS = {
  time: 'time|when|meal|hora|horario|momento',
  day: 'day|date|d[ií]a|fecha',
  label: STOP_LABELS,
  name: 'places?|restaurants?|venue|stops?|spot|name|lugar(?:es)?|restaurante|sitio|parada|nombre',
  location: 'where|location|d[oó]nde|ubicaci[oó]n',
  activity: 'activity|activities|plan|what|actividad(?:es)?',
};

type ColumnRole = keyof typeof COLUMN_WORDS | 'note';

interface Cell extends InlineText {
  role: ColumnRole;
  columnTitle: string;
}

const EMPTY_CELL = /^(?:[-–—: ]*|n\/a)$/i;
const BARE_DAY_NUMBER = /^\d{1,2}(?=$| ?[(,:·] ?| [-–—] )/;

const COLUMN_PATTERNS = mapValues(COLUMN_WORDS, words => new RegExp(matchWords(words), 'iu'));

function getColumnRole(columnTitle: string): ColumnRole {
  return findKey(COLUMN_PATTERNS, pattern => pattern.test(columnTitle)) ?? 'note';
}

function isHeaderRow(row: InlineText[]): boolean {
  const titleCount = row.filter(cell => getColumnRole(cell.text) !== 'note').length;
  return titleCount > 0 && !row.some(cell => /\d/.test(cell.text));
}

function createLine(kind: Line['kind'], texts: string[], highlights: string[] = []): Line {
  const text = texts.filter(cellText => !EMPTY_CELL.test(cellText)).join(' – ');
  return { kind, text, highlights, depth: 0, followsBlankLine: true };
}

function convertPlainRow(row: InlineText[]): Line {
  const texts = row.map(cell => cell.text);
  const highlights = row.flatMap(cell => cell.highlights);
  return createLine('listItem', texts, highlights);
}

function mentionsPlace({ text }: Cell): boolean {
  return findStopNames(text, []).some(name => !text.startsWith(name));
}

function convertRow(cells: Cell[]): Line[] {
  const selectCells = (...roles: ColumnRole[]): Cell[] =>
    roles.flatMap(role => cells.filter(cell => cell.role === role && !EMPTY_CELL.test(cell.text)));
  const dayTexts = selectCells('day').map(cell => cell.text.replace(BARE_DAY_NUMBER, 'Day $&'));
  // Beside "Dinner at Maido" the location is a neighborhood; beside "Dinner" it is the place.
  const placeRoles: ColumnRole[] = selectCells('activity').some(mentionsPlace)
    ? ['activity', 'location']
    : ['location', 'activity'];
  const otherCellsLine = convertPlainRow(selectCells('time', 'name', ...placeRoles, 'note'));
  const labelledLines = selectCells('label').map(cell =>
    createLine('listItem', [cell.columnTitle, separateListedNames(cell.text)], cell.highlights),
  );
  // Beside "Lunch" and "Dinner" columns, the other cells describe the day and are not a stop.
  if (labelledLines.length > 0 && selectCells('name', 'activity').length === 0) {
    return [createLine('paragraph', [...dayTexts, otherCellsLine.text]), ...labelledLines];
  }
  return [createLine('paragraph', dayTexts), otherCellsLine, ...labelledLines];
}

/** Converts a table with one column per day, whose first column holds a time or a meal. */
function convertDayColumns(header: InlineText[], rows: InlineText[][]): Line[] {
  const hasLabelColumn = !readDayHeading(convertPlainRow(header.slice(0, 1)));
  return header.flatMap((dayCell, columnIndex) => {
    if (hasLabelColumn && columnIndex === 0) return [];
    const stopLines = rows.flatMap(row => {
      const cell = row[columnIndex];
      if (!cell || EMPTY_CELL.test(cell.text)) return [];
      return convertPlainRow(hasLabelColumn ? [...row.slice(0, 1), cell] : [cell]);
    });
    return [createLine('paragraph', [dayCell.text]), ...stopLines];
  });
}

/** Rewrites a table as the day headings and list items that it stands for. */
export function convertTableToLines(table: Table): Line[] {
  const [header = [], ...rows] = table.rows.filter(row =>
    row.some(cell => !EMPTY_CELL.test(cell.text)),
  );
  const dayColumnCount = header.filter(cell => readDayHeading(convertPlainRow([cell]))).length;
  if (dayColumnCount > 1 && dayColumnCount >= header.length - 1) {
    return convertDayColumns(header, rows);
  }
  if (!isHeaderRow(header)) return [header, ...rows].map(convertPlainRow);

  const columns = header.map(({ text }) => ({ columnTitle: text, role: getColumnRole(text) }));
  const untitledColumn = { columnTitle: '', role: 'note' } as const;
  return rows
    .map(row => row.map((cell, index) => ({ ...cell, ...(columns[index] ?? untitledColumn) })))
    .flatMap(convertRow)
    .filter(line => line.text);
}
