import {
  formatDate,
  getServiceStatus,
  SERVICE_STATUS_LABELS,
  type CalendarDate,
  type Service,
} from '@sidetowel/shared';
import { Badge } from '../../components/Badge';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { TONES } from '../../theme/tones';
import { getServiceCategoryIcon } from '../facility/service-category';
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
  return (
    <ListRow
      title={service.category}
      titleLineCount={2}
      subtitle={joinDetails(locationName, service.vendor?.name)}
      icon={getServiceCategoryIcon(service.category)}
      tone={tone}
      trailing={<Badge label={SERVICE_STATUS_LABELS[status]} tone={tone} />}
      onPress={() => navigation.navigate('ServiceDetail', { serviceId: service.id })}
    >
      <Typography variant="caption" color="steel">
        {joinDetails(
          lastDoneAt ? `Last ${formatDate(lastDoneAt, 'withYear')}` : 'No visit yet',
          service.fileUrl && 'On file',
        )}
      </Typography>
      <Typography variant="label" color={TONES[tone].color}>
        {status === 'scheduled'
          ? `Next ${formatDate(nextDueAt, 'withYear')}`
          : describeDueDate(nextDueAt, today)}
      </Typography>
    </ListRow>
  );
}
