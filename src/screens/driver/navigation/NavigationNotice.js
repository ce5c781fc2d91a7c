import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { Button, EmptyState, Header, ListCard, ListRow, Screen } from '../../../components/ui';
import { useTheme } from '../../../context/ThemeContext';

/** Fills the screen while there is no route, and keeps the stop's address in view. */
export function NavigationNotice({ stop, title, message, action, isBusy, canCallOffice }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const goBack = () => navigation.goBack();

  return (
    <Screen
      header={<Header title="Navigation" onBack={goBack} />}
      footer={
        <>
          {canCallOffice ? <CallOfficeButton variant="secondary" /> : null}
          <Button {...(action ?? { label: 'Go back', variant: 'secondary', onPress: goBack })} />
        </>
      }
    >
      {stop ? (
        <ListCard>
          <ListRow
            icon="map-marker-outline"
            title={stop.siteName}
            subtitle={stop.address}
            onPress={() => navigation.popTo('Stop', { stopId: stop.id })}
          />
        </ListCard>
      ) : null}
      <EmptyState illustration="map" title={title} message={message} />
      {isBusy ? <ActivityIndicator aria-label={title} color={colors.primary} /> : null}
    </Screen>
  );
}
