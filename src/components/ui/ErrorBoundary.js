import { Component, useEffect } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useStyles } from '../../context/ThemeContext';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRetry }) {
  const styles = useStyles(createStyles);
  const { splashScreen } = useDevice();

  // After an error at launch, the native splash screen would otherwise stay over this screen.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <View style={styles.page}>
      <EmptyState
        illustration="wrench"
        title="Something went wrong"
        message="Your records are safe on this phone."
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const createStyles = (colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
