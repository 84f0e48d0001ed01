import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/forms/TextField';
import { PlusIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';

interface NoteEditorProps {
  question: string;
  explanation: string;
  label: string;
  placeholder: string;
  /** Phrases that one tap adds to the note. */
  suggestions: string[];
  value: string;
  onChange(note: string): void;
  onFocus?(): void;
}

export function NoteEditor({
  question,
  explanation,
  suggestions,
  value,
  onChange,
  ...fieldProps
}: NoteEditorProps) {
  function addSuggestion(suggestion: string) {
    const typedText = value.trim().replace(/\.$/, '');
    onChange(typedText ? `${typedText}. ${suggestion}` : suggestion);
    fieldProps.onFocus?.();
  }

  return (
    <View className="gap-3 border-t border-flour pt-3">
      <View>
        <Typography variant="heading" role="heading">
          {question}
        </Typography>
        <Typography variant="caption" color="steel">
          {explanation}
        </Typography>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {suggestions
          .filter(suggestion => !value.includes(suggestion))
          .map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              icon={PlusIcon}
              onPress={() => addSuggestion(suggestion)}
            />
          ))}
      </View>
      <TextField {...fieldProps} isLabelHidden multiline value={value} onChangeText={onChange} />
    </View>
  );
}
