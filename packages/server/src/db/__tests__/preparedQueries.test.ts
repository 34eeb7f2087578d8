import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { compileSelectList } from '../preparedQueries';

describe('compileSelectList', () => {
  it('throws for a column with a parameter', () => {
    expect(() => compileSelectList([sql`${1}`.as('count')])).toThrow(
      'columns must have no parameters'
    );
  });
});
