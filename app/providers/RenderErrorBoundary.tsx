import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** Offers to remount `children` after a rendering error, which would otherwise close the app. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="error"
          tone="danger"
          title="This screen stopped working"
          message="The problem is in the app. It doesn’t affect your cameras or alerts."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
