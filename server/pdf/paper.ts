import type { Company } from '@installbay/domain/company';
import type { Instant } from '@installbay/domain/days';

export interface TableColumn {
  heading?: string;
  /** Its share of the table's width. */
  width: number;
  /** Set to the right, and never broken over two lines. */
  isNumber?: boolean;
}

export interface TableRow {
  cells: string[];
  /** A `remark` has one cell, as wide as the table. */
  look?: 'plain' | 'strong' | 'remark' | 'heading' | 'total';
}

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
  /** The part of the page's width that it takes, from 0 to 1. All of it unless given. */
  span?: { from: number; to: number };
  /** Starts level with the table before it, which must be short enough for one page. */
  isBesideLast?: boolean;
  textSize?: number;
  /** Leaves out the line under each row. */
  isUnruled?: boolean;
}

export interface Paper {
  layout: 'portrait' | 'landscape';
  title: string;
  subtitle: string;
  /** Amounts are printed bare, so each page names their currency. */
  hasAmounts: boolean;
  tables: Table[];
}

/** All that the drawing process is told. It travels as JSON. */
export interface PrintOrder {
  paper: Paper;
  company: Company;
  now: Instant;
}
