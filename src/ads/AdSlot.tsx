import { Component, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

export interface BannerProps {
  /** To be called when no ad can be loaded. */
  onFailure: () => void;
}

/** The local version shows nothing. */
export const NoBanner: ComponentType<BannerProps> = () => null;

/** As tall as its banner. A banner that fails or throws leaves it empty, and nobody is told. */
export class AdSlot extends Component<{ banner: ComponentType<BannerProps> }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  private fail = () => this.setState({ failed: true });

  render() {
    const { banner: Banner } = this.props;
    return (
      <View testID="ad-slot" style={styles.slot}>
        {!this.state.failed && <Banner onFailure={this.fail} />}
      </View>
    );
  }
}

const styles = StyleSheet.create({ slot: { alignItems: 'center', overflow: 'hidden' } });
