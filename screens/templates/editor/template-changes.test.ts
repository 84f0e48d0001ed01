import { buildStoredTemplate } from '../../../test/support/template-fixtures';
import { describeConflict, pickTemplateChanges } from './template-changes';

describe('pickTemplateChanges', () => {
  const base = buildStoredTemplate();

  it('picks only the fields that differ', () => {
    expect(pickTemplateChanges(base, { ...base, dueTime: '15:00' })).toEqual({ dueTime: '15:00' });
  });

  it('notices a change inside an item', () => {
    const items = [{ ...base.items[0], maxTemp: 40 }];
    expect(pickTemplateChanges(base, { ...base, items })).toEqual({ items });
  });

  it('ignores the order of an item’s keys', () => {
    const items = base.items.map(item => Object.fromEntries(Object.entries(item).reverse()));
    expect(pickTemplateChanges(base, { ...base, items })).toEqual({});
  });

  it('clears the person together with a new role', () => {
    expect(pickTemplateChanges(base, { ...base, defaultRole: 'staff' })).toEqual({
      defaultRole: 'staff',
      defaultAssigneeId: null,
    });
  });
});

describe('describeConflict', () => {
  it('says that separate changes are both kept', () => {
    expect(describeConflict({ title: 'A' }, { dueTime: '15:00' })).toBe(
      'They changed the due time while you were editing. Saving keeps their changes and adds yours.',
    );
  });

  it('names the changes that saving would replace', () => {
    expect(describeConflict({ items: [] }, { title: 'B', items: [], dueTime: '15:00' })).toBe(
      'They changed the title, items and due time while you were editing. Saving replaces their items with yours, and keeps the rest.',
    );
  });
});
