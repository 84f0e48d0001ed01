import { describeLocationAccess, ROLE_LABELS, type OpenInvitePreview } from '@sidetowel/shared';
import { View } from 'react-native';
import { joinDetails } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';

export function InviteSummaryCard({ preview }: { preview: OpenInvitePreview }) {
  const { inviterName, organizationName, role, locationNames } = preview;
  return (
    <View className="gap-1 rounded-card bg-stripe p-5">
      <Typography variant="label" color="surface">
        {inviterName} invited you to join
      </Typography>
      <Typography variant="title" role="heading" color="surface">
        {organizationName}
      </Typography>
      <Typography color="surface">
        {joinDetails(ROLE_LABELS[role], describeLocationAccess(role, locationNames))}
      </Typography>
    </View>
  );
}
