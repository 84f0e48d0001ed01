import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FileImage } from '../../components/files/FileImage';
import { PickErrorNotice } from '../../components/files/PickErrorNotice';
import { CameraIcon, ImageIcon } from '../../components/icons';
import { useFilePicker } from '../../hooks/useFilePicker';
import { ItemCard, type ItemEditorProps } from './ItemCard';

export function PhotoEditor({ state, flow }: ItemEditorProps) {
  const { item } = state;
  const { photo } = state.answer;
  const { pickFile, pickError } = useFilePicker(file =>
    flow.updateAnswer(item.id, { photo: file }),
  );
  return (
    <ItemCard state={state}>
      {photo && (
        <FileImage file={photo} variant="original" className="h-48 rounded-input bg-flour" />
      )}
      <PickErrorNotice error={pickError} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        <ActionButton
          label={photo ? 'Retake' : 'Take photo'}
          icon={CameraIcon}
          variant={photo ? 'secondary' : 'primary'}
          size="small"
          className="grow"
          onPress={() => pickFile('photo_camera')}
        />
        <ActionButton
          label="Library"
          icon={ImageIcon}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => pickFile('photo_library')}
        />
      </View>
      {photo && (
        <ActionButton
          label="Remove photo"
          variant="destructiveText"
          size="small"
          onPress={() => flow.updateAnswer(item.id, { photo: null })}
        />
      )}
    </ItemCard>
  );
}
