import { describe, expect, it } from 'vitest';
import { visitFormSchema, type VisitForm } from './visit';

function getErrorMessage(overrides: Partial<VisitForm>) {
  return visitFormSchema.safeParse({ questions: [], changes: '', ...overrides }).error?.issues[0]?.message;
}

describe('the appointment form', () => {
  it('allows 200 characters in a question and not 201', () => {
    expect(getErrorMessage({ questions: ['a'.repeat(200)] })).toBeUndefined();
    expect(getErrorMessage({ questions: ['a'.repeat(201)] })).toBe('Keep each question to 200 characters.');
  });

  it('allows 30 questions and not 31', () => {
    expect(getErrorMessage({ questions: Array(30).fill('Why?') })).toBeUndefined();
    expect(getErrorMessage({ questions: Array(31).fill('Why?') })).toBe('You can keep up to 30 questions.');
  });

  it('allows 5,000 characters of notes and not 5,001', () => {
    expect(getErrorMessage({ changes: 'a'.repeat(5000) })).toBeUndefined();
    expect(getErrorMessage({ changes: 'a'.repeat(5001) })).toMatch(/^Keep your notes to/);
  });
});
