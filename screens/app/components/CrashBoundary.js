import {Component} from 'react';
import CrashScreen from '../CrashScreen';

/** An error boundary. Restart mounts its children again. */
class CrashBoundary extends Component {
    state = {hasCrashed: false};

    static getDerivedStateFromError() {
        return {hasCrashed: true};
    }

    render() {
        return this.state.hasCrashed ? (
            <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
        ) : (
            this.props.children
        );
    }
}

export default CrashBoundary;
