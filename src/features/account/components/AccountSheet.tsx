import {useState} from 'react';
import {ActivityIndicator, Linking, View} from 'react-native';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {Divider} from '../../../components/ui/Divider';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Notice} from '../../../components/ui/Notice';
import {describeError} from '../../../services/api/errors';
import {useSession, useSessionStore} from '../../../store/context';
import {colors} from '../../../theme';
import {capitalizeText} from '../../../utils/text';

interface AccountSheetProps {
  onClose(): void;
}

export function AccountSheet({onClose}: AccountSheetProps) {
  const {brand, user, role, memberships, websiteUrl} = useSession();
  const switchBrand = useSessionStore(state => state.switchBrand);
  const signOut = useSessionStore(state => state.signOut);
  const [pendingBrandId, setPendingBrandId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const otherMemberships = memberships.filter(
    ({brandId}) => brandId !== brand.id,
  );

  async function selectBrand(brandId: string) {
    if (pendingBrandId) return;
    setErrorMessage(undefined);
    setPendingBrandId(brandId);
    try {
      // On success the new session remounts every screen, which closes this sheet.
      await switchBrand(brandId);
    } catch (error) {
      setErrorMessage(describeError(error));
      setPendingBrandId(undefined);
    }
  }

  function openWebsite() {
    Linking.openURL(websiteUrl).catch(() =>
      setErrorMessage(
        `Could not open a browser. The website is at ${websiteUrl}`,
      ),
    );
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
              membership.brandId === pendingBrandId ? (
                <ActivityIndicator
                  aria-label="Switching"
                  color={colors.accent}
                />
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
          onPress={openWebsite}
        />
      </View>
      {errorMessage !== undefined && (
        <Notice tone="danger" title={errorMessage} />
      )}
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        isDisabled={pendingBrandId !== undefined}
        onPress={signOut}
      />
    </BottomSheet>
  );
}
