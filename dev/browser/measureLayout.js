// On a phone, measureLayout ignores scrolling. react-native-web subtracts it, so
// react-native-draggable-flatlist would misplace each row that it measures while its list is scrolled.
import { UIManager } from 'react-native';

const measureScrolledLayout = UIManager.measureLayout;

function sumScrollOffsets(node, ancestorNode) {
  const parentNode = node.parentElement;
  return parentNode && parentNode !== ancestorNode
    ? parentNode.scrollTop + sumScrollOffsets(parentNode, ancestorNode)
    : 0;
}

UIManager.measureLayout = (node, ancestorNode, onFail, onSuccess) =>
  measureScrolledLayout(node, ancestorNode, onFail, (x, y, width, height) =>
    onSuccess(x, y + sumScrollOffsets(node, ancestorNode), width, height),
  );
