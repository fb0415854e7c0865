import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DialerFailureDialog } from '../../../components/DialerFailureDialog';
import type { Contact } from '../../../content/guide';
import { useClipboardCopy } from '../../../hooks/useClipboardCopy';
import { useDialer } from '../../../hooks/useDialer';

export function ContactCard({
  contact: { name, detail, phoneNumber },
}: {
  contact: Contact;
}): ReactNode {
  const { t } = useTranslation();
  const dialer = useDialer(phoneNumber);
  const copyText = useClipboardCopy();
  // iOS does not dial a tel: URL that contains "#".
  const isDialable = !phoneNumber.includes('#');
  return (
    <Card>
      <View>
        <AppText weight="semibold">{name}</AppText>
        <AppText variant="small" color="textCaption">
          {detail}
        </AppText>
      </View>
      {isDialable ? (
        <Button
          label={t('guide.callNumber', { phoneNumber })}
          icon="call-outline"
          variant="secondary"
          onPress={dialer.mutate}
        />
      ) : (
        <Button
          label={t('guide.copyNumber', { phoneNumber })}
          icon="copy-outline"
          variant="secondary"
          onPress={() => copyText(phoneNumber)}
        />
      )}
      {dialer.isError && <DialerFailureDialog phoneNumber={phoneNumber} onClose={dialer.reset} />}
    </Card>
  );
}
