import { MAX_LABEL_LENGTH, MAX_TEMPLATE_ITEMS, parsePastedList } from '@sidetowel/shared';
import pluralize from 'pluralize';
import { useMemo, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { TextField } from '../../../components/forms/TextField';
import { SquareCheckIcon } from '../../../components/icons';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Typography } from '../../../components/Typography';
import { DraftSheet } from './DraftSheet';

interface PasteListSheetProps {
  /** The number of items that the template already has. */
  itemCount: number;
  onAdd(labels: string[]): void;
  onClose(): void;
}

const PREVIEW_ROW_COUNT = 3;
const EXCERPT_LENGTH = 30;

function findListError(labels: string[], itemCount: number): string | undefined {
  if (labels.length === 0) return 'Paste or type at least one line';
  const excessCount = itemCount + labels.length - MAX_TEMPLATE_ITEMS;
  if (excessCount > 0) {
    return `A template holds ${MAX_TEMPLATE_ITEMS} items at most. Remove ${pluralize('line', excessCount, true)}.`;
  }
  const longLabel = labels.find(label => label.length > MAX_LABEL_LENGTH);
  return (
    longLabel &&
    `“${longLabel.slice(0, EXCERPT_LENGTH)}…” is over ${MAX_LABEL_LENGTH} characters. Split it into two lines.`
  );
}

export function PasteListSheet({ itemCount, onAdd, onClose }: PasteListSheetProps) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const labels = useMemo(() => parsePastedList(text), [text]);
  const error = findListError(labels, itemCount);
  const hasLabels = labels.length > 0;

  function submitList() {
    setHasSubmitted(true);
    if (!error) onAdd(labels);
  }

  return (
    <DraftSheet
      title="Paste a list"
      hasChanges={hasLabels}
      onClose={onClose}
      footer={
        <ActionButton
          label={hasLabels ? `Add ${pluralize('item', labels.length, true)}` : 'Add items'}
          variant={error ? 'blocked' : 'primary'}
          className="grow"
          onPress={submitList}
        />
      }
    >
      <TextField
        label="One item per line"
        hint="Bullets, numbering and blank lines are dropped."
        placeholder="Paste from a note, a document or a spreadsheet"
        value={text}
        onChangeText={setText}
        error={hasLabels || hasSubmitted ? error : undefined}
        multiline
        autoFocus
      />
      <RowGroup>
        {labels.slice(0, PREVIEW_ROW_COUNT).map((label, index) => (
          <ListRow key={index} icon={SquareCheckIcon} title={label} titleLineCount={2} />
        ))}
      </RowGroup>
      {labels.length > PREVIEW_ROW_COUNT && (
        <Typography variant="caption" color="steel" className="text-center">
          and {labels.length - PREVIEW_ROW_COUNT} more
        </Typography>
      )}
    </DraftSheet>
  );
}
