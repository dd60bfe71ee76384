import type { ReactNode } from 'react';
import type { RaRecord, TranslateFunction } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Formats } from '../platform/clock';
import type { IconName } from '../ui/Icon';

/** What the list and the form need to know of one kind of record. */
export interface Kind<Stored extends RaRecord = RaRecord> {
  icon: IconName;
  /** The server's own rules for what is saved. */
  schema: z.ZodType;
  titleOf(record: Stored): string;
  /** The line under a record's title. */
  detailsOf(record: Stored, say: Formats & { translate: TranslateFunction }): (string | false)[];
  badgeOf?(record: Stored): ReactNode;
  /** The record is about to change by itself, so an open list asks again. */
  isUnsettled?(record: Stored): boolean;
  inputs: ReactNode;
  /** For a form whose values differ in shape from the record. */
  toForm?(record: Stored): Stored;
  fromForm?(values: FieldValues): FieldValues;
}
