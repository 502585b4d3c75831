import {useState} from 'react';
import {View} from 'react-native';
import {TaskError} from '../../../components/common/TaskError';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {Divider} from '../../../components/ui/Divider';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Spinner} from '../../../components/ui/Spinner';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useOpenWebsite} from '../../../hooks/useOpenWebsite';
import {useSession, useSessionStore} from '../../../store/context';
import {capitalizeText} from '../../../utils/text';

interface AccountSheetProps {
  onClose(): void;
}

export function AccountSheet({onClose}: AccountSheetProps) {
  const {brand, user, role, memberships} = useSession();
  const switchBrand = useSessionStore(state => state.switchBrand);
  const signOut = useSessionStore(state => state.signOut);
  const openWebsite = useOpenWebsite();
  const brandSwitch = useAsyncTask();
  const [selectedBrandId, setSelectedBrandId] = useState<string>();
  const otherMemberships = memberships.filter(
    ({brandId}) => brandId !== brand.id,
  );

  // On success the new session remounts every screen, which closes this sheet.
  function selectBrand(brandId: string) {
    void brandSwitch.run(() => {
      setSelectedBrandId(brandId);
      return switchBrand(brandId);
    });
  }

  function handleOpenWebsite() {
    onClose();
    openWebsite();
  }

  return (
    <BottomSheet isVisible title="Account" onClose={onClose}>
      <View>
        <ListRow
          icon="account"
          title={user.name}
          subtitle={`${capitalizeText(role)} of ${brand.name}`}
        />
        <Divider />
        {otherMemberships.map(membership => (
          <ListRow
            key={membership.brandId}
            icon="store-outline"
            title={`Switch to ${membership.brandName}`}
            subtitle={capitalizeText(membership.role)}
            trailing={
              brandSwitch.isPending &&
              membership.brandId === selectedBrandId ? (
                <Spinner label="Switching" />
              ) : (
                <Icon name="swap-horizontal" color="textMuted" />
              )
            }
            onPress={() => selectBrand(membership.brandId)}
          />
        ))}
        <ListRow
          icon="web"
          title="Open the website"
          subtitle="Card design, events, imports and exports"
          trailing={<Icon name="open-in-new" size={22} color="textMuted" />}
          onPress={handleOpenWebsite}
        />
      </View>
      <TaskError task={brandSwitch} />
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        isDisabled={brandSwitch.isPending}
        onPress={signOut}
      />
    </BottomSheet>
  );
}
