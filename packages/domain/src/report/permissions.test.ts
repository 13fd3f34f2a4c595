import { describe, expect, it } from 'vitest';
import { canChange, canRead, movesOpenTo } from './permissions';

const owner = { id: 'owner', role: 'reporter', isAdmin: false };
const neighbour = { id: 'neighbour', role: 'reporter', isAdmin: false };
const manager = { id: 'manager', role: 'manager', isAdmin: false };

describe.each([
  ['queued', true, ['submitted']],
  ['submitted', true, ['verified', 'rejected', 'resolved']],
  ['verified', false, ['resolved']],
  ['rejected', false, []],
  ['resolved', false, []],
])('a %s report', (status, isEditable, moves) => {
  const report = { ownerId: 'owner', status, deleted: false };
  const everyone = [owner, neighbour, manager];

  it('is read by its owner and managers only', () => {
    expect(everyone.map((actor) => canRead(actor, report))).toEqual([true, false, true]);
  });

  it(isEditable ? 'is changed by its owner only' : 'is changed by nobody', () => {
    expect(everyone.map((actor) => canChange(actor, report))).toEqual([isEditable, false, false]);
  });

  it('is moved by managers only', () => {
    expect(everyone.map((actor) => movesOpenTo(actor, report))).toEqual([[], [], moves]);
  });

  it('stays as it is once withdrawn', () => {
    const withdrawn = { ...report, deleted: true };
    expect([canChange(owner, withdrawn), movesOpenTo(manager, withdrawn)]).toEqual([false, []]);
  });
});
