import { Pressable, TextInput, View } from 'react-native';
import { Typography } from '../../components/Typography';
import type { ItemEditorProps } from './ItemCard';

/** The reading as it is typed. While the keypad is closed, it is a button that reopens it. */
export function ReadingInput({
  state: { item, answer },
  flow,
  isOutOfRange,
}: ItemEditorProps & { isOutOfRange: boolean }) {
  const isKeypadOpen = flow.focus?.isKeypadOpen;
  const display = (
    <View className="flex-row items-baseline gap-1.5" aria-hidden>
      <Typography
        variant="reading"
        color={isOutOfRange ? 'danger' : answer.text ? 'iron' : 'steel'}
        numberOfLines={1}
        className="shrink"
      >
        {answer.text || '––'}
      </Typography>
      <Typography variant="title" color={isOutOfRange ? 'danger' : 'steel'}>
        °{flow.draft.unit}
      </Typography>
    </View>
  );

  if (!isKeypadOpen) {
    return (
      <Pressable
        role="button"
        aria-label={`Change the reading, ${answer.text}`}
        onPress={() => flow.setKeypadOpen(true)}
        className="max-w-full grow active:opacity-70"
      >
        {display}
      </Pressable>
    );
  }
  return (
    <View className="max-w-full grow">
      {display}
      {/* A transparent input receives a hardware keyboard, pasted text and screen reader focus. */}
      <TextInput
        aria-label={`${item.label}, °${flow.draft.unit}`}
        value={answer.text}
        onChangeText={flow.typeReading}
        onSubmitEditing={flow.advance}
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
        caretHidden
        autoCorrect={false}
        showSoftInputOnFocus={false}
        selectionColor="transparent"
        className="absolute inset-0 text-transparent"
      />
    </View>
  );
}
