import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface State {
  hasCrashed: boolean;
}

/** Shows a way back where a screen that cannot be drawn would otherwise close the app. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
