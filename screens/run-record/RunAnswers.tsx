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
  const extraFiles = files.filter(file => !answers.some(answer => answer.attachmentId === file.id));
  return (
    <>
      <SectionTitle title="Answers" />
      <RowGroup>
        {items.map(item => {
          const answer = answers.find(({ itemId }) => itemId === item.id);
          const photo = files.find(file => file.id === answer?.attachmentId);
          return (
            <AnswerRow
              key={item.id}
              item={item}
              answer={answer}
              photo={photo}
              onOpenChart={onOpenChart && (() => onOpenChart(item.id))}
            />
          );
        })}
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
