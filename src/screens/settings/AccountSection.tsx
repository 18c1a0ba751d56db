import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountSection } from '@/hooks/account/useAccountSection';
import { useAppSelector } from '@/store/hooks';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
  selectLastUser,
} from '@/store/session/sessionSlice';

function SignedOutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useAppSelector(selectHasSessionExpired);
  return (
    <Card layout='rows'>
      <ListRow
        icon='account-outline'
        tone={hasExpired ? 'warning' : 'primary'}
        title={t('account.section.signIn')}
        subtitle={t(
          hasExpired
            ? 'account.section.expiredHint'
            : 'account.section.signInHint',
        )}
        detail={<Icon name='chevron-right' color='textMuted' />}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

function SignedInCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const account = useAccountSection();
  return (
    <>
      <Card layout='rows'>
        <ListRow
          icon='account-check-outline'
          tone='success'
          title={t('account.section.signedIn')}
          subtitle={email}
        />
        <ListRow
          icon='logout'
          tone='neutral'
          title={t('account.section.signOut')}
          onPress={account.handleSignOut}
        />
        <ListRow
          icon='trash-can-outline'
          tone='danger'
          title={t('account.section.delete')}
          onPress={account.startDeletion}
        />
      </Card>
      {account.deletion && (
        <ConfirmDialog
          title={t('account.section.deleteTitle')}
          message={t('account.section.deleteMessage')}
          confirmLabel={t('account.section.deleteConfirm')}
          isLoading={account.deletion === 'running'}
          onConfirm={account.confirmDeletion}
          onCancel={account.cancelDeletion}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const user = useAppSelector(selectLastUser);
  return isSignedIn && user ? (
    <SignedInCard email={user.email} />
  ) : (
    <SignedOutCard />
  );
}
