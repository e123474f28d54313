import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function getTextContent(node) {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(getTextContent).join('');
}

// Pressable and a pressable Text pass onClick or onPress to their host element.
const isControl = ({ type, props }) =>
  type === 'TextInput' || Boolean(props.onClick ?? props.onPress);

function describeProblem(control) {
  const { props, type } = control;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control);
  const role = props.role ?? props.accessibilityRole;
  if (!label.trim()) return `${type} with role ${role} has no label`;
  return role || type === 'TextInput' ? null : `${type} with label "${label}" has no role`;
}

/** Returns a description of each visible control on screen that lacks a role or a label. */
export function findAccessibilityProblems() {
  return screen.container
    .queryAll((node) => isControl(node) && !isHiddenFromAccessibility(node))
    .map(describeProblem)
    .filter(Boolean);
}
