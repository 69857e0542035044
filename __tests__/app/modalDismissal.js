import {Modal} from 'react-native';

// React Native's stand-in for a modal never says that it has gone, as iOS does.
Modal.prototype.componentDidUpdate = function (before) {
  if (before.visible && !this.props.visible) {
    this.props.onDismiss();
  }
};
