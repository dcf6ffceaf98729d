import {StyleSheet} from 'react-native';
import NATIVE_STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// The roles that the app uses. Before adding one, check that React Native's
// accessibilityPropsConversions.h parses it.
const ROLES = [
  'alert',
  'button',
  'heading',
  'img',
  'link',
  'main',
  'progressbar',
  'radio',
  'radiogroup',
  'status',
  'switch',
  'tab',
  'tablist',
  'timer',
];

const CSS_LENGTH = /^-?[\d.]+(px|r?em|v[hw])$|^calc\(/;

const findStyleErrors = style =>
  Object.entries(StyleSheet.flatten(style) ?? {})
    .filter(
      ([name, value]) =>
        !(name in NATIVE_STYLE_ATTRIBUTES) || CSS_LENGTH.test(value),
    )
    .map(([name, value]) => `unsupported style ${name}: ${value}`);

const findElementErrors = ({type, props, children}) => {
  const errors = [];
  if (['View', 'Text', 'TextInput'].includes(type)) {
    errors.push(...findStyleErrors(props.style));
  }
  if (props.role && !ROLES.includes(props.role)) {
    errors.push(`unknown role "${props.role}"`);
  }
  if (/NaN|Infinity|undefined/.test(props.d ?? '')) {
    errors.push(`invalid path data "${props.d}"`);
  }
  const text = children?.find(child => typeof child === 'string');
  if (text !== undefined && type !== 'Text') {
    errors.push(`text "${text}" outside <Text>`);
  }
  return errors.map(error => `<${type}> has ${error}`);
};

/** Lists what `tree`, from `toJSON()`, contains that only a browser accepts. */
export const findNativeErrors = tree => {
  const childElements = (tree.children ?? []).filter(child => child.type);
  return [
    ...findElementErrors(tree),
    ...childElements.flatMap(findNativeErrors),
  ];
};
