import { useRoute } from '@react-navigation/native';
import { createLocationSchema } from '@sidetowel/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { FormScreen } from '../../components/forms/FormScreen';
import { IconButton } from '../../components/IconButton';
import { SettingsIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { useSaveLocationMutation } from '../../store/endpoints/locations';
import { useListTemplatesQuery } from '../../store/endpoints/templates';
import { locationSelected } from '../../store/session-slice';
import { canExtendToLocation } from '../templates/setup/template-offers';
import { LocationFields } from './LocationFields';
import { getDeviceTimeZone } from './time-zone-options';

function WelcomeHeader() {
  const [firstName] = useUser().name.split(' ');
  return (
    <View className="gap-1 pb-2">
      <BrandMark />
      <Typography variant="title" role="heading" className="pt-3">
        Welcome, {firstName}
      </Typography>
      <Typography color="steel">
        Start with one kitchen. You can add your other locations at any time.
      </Typography>
    </View>
  );
}

export function NewLocationForm() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { organizationName } = useUser();
  const isFirstLocation = useRoute().name === 'FirstLocation';
  const [timeZone] = useState(getDeviceTimeZone);
  const { data: templates = [] } = useListTemplatesQuery(undefined, { skip: isFirstLocation });
  const [saveLocation] = useSaveLocationMutation();
  const hasTemplatesToOffer = templates.some(canExtendToLocation);

  const form = useApiForm({
    initialValues: { name: '', city: '', timeZone, closedWeekdays: [], closedDates: [] },
    schema: createLocationSchema,
    save: input => saveLocation(input).unwrap(),
    onSaved({ id }) {
      // A toast would cover the footer notice of the template offer.
      if (!hasTemplatesToOffer) showToast('Location saved');
      // The navigator replaces the first-location route with the tabs.
      if (isFirstLocation || !navigation.isFocused()) return;
      dispatch(locationSelected(id));
      if (hasTemplatesToOffer) navigation.replace('ApplyTemplates', { locationId: id });
      else navigation.popTo('Tabs', { screen: 'Dashboard' });
    },
  });

  return (
    <FormScreen
      title="Create location"
      subtitle={organizationName}
      headerAction={
        isFirstLocation && (
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            isOutlined
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      form={form}
      submitLabel="Save location"
    >
      {isFirstLocation && <WelcomeHeader />}
      <LocationFields initialTimeZone={timeZone} />
    </FormScreen>
  );
}
