import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { joinDetails } from '../../components/lists/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useLocations } from '../../hooks/useLocations';
import { FormFilesField } from './FormFilesField';
import type { RecordForm, ValuesWithFiles } from './useRecordForm';

interface RecordFormScreenProps<Values extends ValuesWithFiles> {
  title: string;
  subtitle?: string;
  /** The location of a saved record, which the header names. */
  locationId?: string;
  form: RecordForm<Values>;
  filesLabel: string;
  submitLabel: string;
  /** Says what saving will do. */
  footerText?: string;
  children: ReactNode;
}

/** A form that ends with its attachments and shows their upload progress above the button. */
export function RecordFormScreen<Values extends ValuesWithFiles>({
  subtitle,
  locationId,
  filesLabel,
  footerText,
  children,
  ...screenProps
}: RecordFormScreenProps<Values>) {
  const { locationsById } = useLocations();
  const { uploadProgress } = screenProps.form;
  const noteText = uploadProgress ? `Uploading ${uploadProgress.fileName}` : footerText;
  return (
    <FormScreen
      {...screenProps}
      subtitle={joinDetails(subtitle, locationId && locationsById.get(locationId)?.name)}
      footerNote={
        noteText ? (
          <View className="gap-1.5">
            <Typography variant="caption" color="steel" numberOfLines={2} className="text-center">
              {noteText}
            </Typography>
            {uploadProgress && (
              <ProgressBar label="Upload progress" fraction={uploadProgress.fraction} />
            )}
          </View>
        ) : null
      }
    >
      {children}
      <FormFilesField label={filesLabel} />
    </FormScreen>
  );
}
