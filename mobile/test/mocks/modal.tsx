import { Component } from "react";
import { type ModalProps, Platform } from "react-native";

const HostModal = "Modal";

/** Unlike React Native's own mock, this calls `onShow`, and on iOS `onDismiss`, as a phone does. */
export default class Modal extends Component<ModalProps> {
  static defaultProps = { visible: true };

  componentDidMount() {
    if (this.props.visible) this.props.onShow?.();
  }

  componentDidUpdate(previousProps: ModalProps) {
    if (previousProps.visible === this.props.visible) return;
    if (this.props.visible) this.props.onShow?.();
    else if (Platform.OS === "ios") this.props.onDismiss?.();
  }

  render() {
    return this.props.visible ? <HostModal {...this.props} /> : null;
  }
}
