import type { CalendarDate } from '../../dates/calendarDate';
import { Refused } from '../refusal';
import { readDate } from './dates';
import type { Line } from './lines';
import { plainNumber, readNumber } from './numbers';
import { remembered } from './remembered';
import { spellingOf, type Readings, type Spelling } from './spelling';

/** Thrown for a cell that its row cannot do without. Not an Error, whose stack trace would cost time. */
export class BadCell {
  constructor(
    readonly column: string,
    readonly value: string,
  ) {}
}

const BLANK = /^[-–—]*$/;
const OTHER_CURRENCY = /[€£¥₹]|\b(?:EUR|GBP|CAD|AUD|CHF|JPY)\b/;

/** What tells how a file is spelled where a column does not. */
export interface FileHabits {
  /** The cells of its first lines. */
  sample: string[];
  commas: boolean;
  monthFirst: boolean;
}

/** One table of a file: where its columns stand, and how their numbers and dates are spelled. */
export class Sheet {
  readonly rows: Row[] = [];
  /** A date that was taken as month first only because the broker writes them so. */
  guessedDate: { line: number; column: string; value: string } | null = null;
  private readonly spellings = new Map<string, Spelling | 'mixed' | null>();
  private readonly dates = remembered(readDate);

  constructor(
    readonly header: Line,
    readonly places: Partial<Record<string, number>>,
    private readonly file: FileHabits,
  ) {}

  nameOf = (column: string): string => this.header.cells[this.places[column] ?? -1]?.trim() ?? column;

  number(row: Row, column: string, text: string): number | null {
    const currency = OTHER_CURRENCY.exec(text)?.[0];
    if (currency) throw new Refused({ cause: 'currency', currency });
    const readings = readNumber(text);
    if (!isAmbiguous(readings)) return readings.us ?? readings.eu;
    const spelling = this.spelling(column, readNumber) ?? (this.file.commas ? 'us' : 'mixed');
    if (spelling === 'mixed') throw new Refused({ cause: 'ambiguousNumber', ...this.cell(row, column) });
    return readings[spelling];
  }

  date(row: Row, column: string, text: string): CalendarDate | null {
    const readings = this.dates(text);
    if (!isAmbiguous(readings)) return readings.us ?? readings.eu;
    // Spreadsheets leave "03/09/2026 as of 03/06/2026" as the broker wrote it, so it shows nothing.
    if (this.file.monthFirst && /^\S+\/\S+ as of/.test(text)) return readings.us;
    const spelling = this.spelling(column, (cell) => this.dates(cell.includes('as of') ? '' : cell));
    if (spelling === 'us' || spelling === 'eu') return readings[spelling];
    if (spelling || !this.file.monthFirst || text.includes('.')) {
      throw new Refused({ cause: 'ambiguousDate', ...this.cell(row, column) });
    }
    this.guessedDate ??= this.cell(row, column);
    return readings.us;
  }

  private cell = (row: Row, column: string) => ({
    line: row.line,
    column: this.nameOf(column),
    value: row.text(column),
  });

  /** Goes by the column's other cells or, where they show nothing, by the file's first lines. */
  private spelling<Value>(column: string, read: (cell: string) => Readings<Value>) {
    if (!this.spellings.has(column)) {
      const own = new Set(this.rows.map((row) => row.text(column)));
      this.spellings.set(column, spellingOf(own, read) ?? spellingOf(this.file.sample, read));
    }
    return this.spellings.get(column);
  }
}

const isAmbiguous = <Value>({ us, eu }: Readings<Value>) => us !== null && eu !== null && us !== eu;

/** A row, read by column. A column that the file lacks is blank. */
export class Row<Column extends string = string> {
  constructor(
    private readonly sheet: Sheet,
    readonly line: number,
    private readonly cells: readonly string[],
  ) {}

  text(column: Column): string {
    const place = this.sheet.places[column];
    return place === undefined || place >= this.cells.length ? '' : this.cells[place]!.trim();
  }

  /** In capitals and with single spaces, to compare with a broker's words. */
  words(column: Column): string {
    const text = this.text(column);
    return (/\s\s|[^\S ]/.test(text) ? text.replace(/\s+/g, ' ') : text).toUpperCase();
  }

  /** Whether its first cell marks it as no row of the table. */
  isWrapper(mark: RegExp): boolean {
    return mark.test(this.cells[0] ?? '');
  }

  /** Null for a blank or a dash. */
  number(column: Column, text = this.text(column)): number | null {
    if (!text) return null;
    return (
      plainNumber(text) ??
      (BLANK.test(text) ? null : (this.sheet.number(this, column, text) ?? this.fault(column)))
    );
  }

  /** A number that must be there. */
  amount(column: Column): number {
    return this.number(column) ?? this.fault(column);
  }

  date(column: Column): CalendarDate {
    return this.sheet.date(this, column, this.text(column)) ?? this.fault(column);
  }

  fault(column: Column): never {
    throw new BadCell(this.sheet.nameOf(column), this.text(column));
  }
}
