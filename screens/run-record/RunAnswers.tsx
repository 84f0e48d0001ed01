import type { Answer, TemplateItem } from '@sidetowel/shared';
import { FileRow } from '../../components/files/FileRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import type { ViewableFile } from '../../services/attachment-uri';
import { AnswerRow } from './AnswerRow';

interface RunAnswersProps {
  items: TemplateItem[];
  answers: Answer[];
  files: ViewableFile[];
  onOpenChart?(itemId: string): void;
}

export function RunAnswers({ items, answers, files, onOpenChart }: RunAnswersProps) {
  const rows = items.map(item => {
    const answer = answers.find(({ itemId }) => itemId === item.id);
    const photo = files.find(file => item.type === 'photo' && file.id === answer?.attachmentId);
    return { item, answer, photo };
  });
  const extraFiles = files.filter(file => !rows.some(row => row.photo === file));
  return (
    <>
      <SectionTitle title="Answers" />
      <RowGroup>
        {rows.map(row => (
          <AnswerRow
            key={row.item.id}
            {...row}
            onOpenChart={onOpenChart && (() => onOpenChart(row.item.id))}
          />
        ))}
      </RowGroup>
      {extraFiles.length > 0 && <SectionTitle title="Attachments" />}
      <RowGroup>
        {extraFiles.map(file => (
          <FileRow key={file.id} file={file} />
        ))}
      </RowGroup>
    </>
  );
}
