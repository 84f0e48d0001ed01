import { formatPhone, type VendorContact } from '@sidetowel/shared';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { CopyIcon, PhoneIcon } from '../../components/icons';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';

interface CallButtonProps {
  vendor: VendorContact;
  /** `small` fits the end of a list row. */
  size: 'large' | 'small';
}

/** Opens the dialer. On a device that cannot place calls, it shows the number for copying. */
export function CallButton({ vendor, size }: CallButtonProps) {
  const { device } = useServices();
  const { showToast } = useFeedback();
  const [isNumberShown, setIsNumberShown] = useState(false);
  const phoneText = formatPhone(vendor.phone);

  const [openDialer] = useAsyncAction(async () => {
    const isOpened = await device.links.openUrl(`tel:${vendor.phone}`);
    setIsNumberShown(!isOpened);
  });

  const [copyNumber] = useAsyncAction(async () => {
    setIsNumberShown(false);
    await device.copyText(phoneText);
    showToast('Number copied');
  });

  return (
    <>
      <ActionButton
        label="Call"
        accessibilityLabel={`Call ${vendor.name}`}
        icon={size === 'large' ? PhoneIcon : undefined}
        size={size}
        className={size === 'small' ? 'ml-2 mr-3' : undefined}
        onPress={openDialer}
      />
      <Sheet title={vendor.name} isOpen={isNumberShown} onClose={() => setIsNumberShown(false)}>
        <Typography color="steel">
          This device cannot place calls. Dial this number from a phone.
        </Typography>
        <Card>
          <Typography variant="title" selectable className="text-center">
            {phoneText}
          </Typography>
        </Card>
        <ActionButton label="Copy" icon={CopyIcon} onPress={copyNumber} />
      </Sheet>
    </>
  );
}
