import {
  formatDate,
  getServiceStatus,
  SERVICE_STATUS_LABELS,
  type CalendarDate,
  type Service,
} from '@sidetowel/shared';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PaperclipIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { TONES } from '../../theme/tones';
import { RowCaption } from '../facility/RowCaption';
import { getServiceCategoryIcon } from '../facility/service-category-icons';
import { describeDueDate, SERVICE_STATUS_TONES } from './service-display';

interface ServiceRowProps {
  service: Service;
  today: CalendarDate;
  locationName?: string;
}

export function ServiceRow({ service, today, locationName }: ServiceRowProps) {
  const navigation = useAppNavigation();
  const { lastDoneAt, nextDueAt } = service;
  const status = getServiceStatus(service, today);
  const tone = SERVICE_STATUS_TONES[status];
  const dueText =
    status === 'scheduled'
      ? `Due ${formatDate(nextDueAt, 'withYear')}`
      : describeDueDate(nextDueAt, today);
  return (
    <ListRow
      title={service.category}
      titleLineCount={2}
      icon={getServiceCategoryIcon(service.category)}
      tone={tone}
      // The badge shares the due date's line, so that the other lines have the row's full width.
      trailing={null}
      onPress={() => navigation.navigate('ServiceDetail', { serviceId: service.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <Typography variant="caption" color={TONES[tone].color}>
          {dueText}
        </Typography>
        <Badge label={SERVICE_STATUS_LABELS[status]} tone={tone} />
      </View>
      <RowCaption text={lastDoneAt ? `Last ${formatDate(lastDoneAt, 'withYear')}` : 'No visit yet'}>
        {service.fileUrl !== null && (
          <View role="img" aria-label="Has a file">
            <Icon icon={PaperclipIcon} color="steel" size="small" />
          </View>
        )}
      </RowCaption>
      <RowCaption text={joinDetails(locationName, service.vendor?.name)} />
    </ListRow>
  );
}
