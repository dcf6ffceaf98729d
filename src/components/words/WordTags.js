import {Tag} from '../Tag.js';

const REGISTERS = {
  colloquial: {title: 'Colloquial', fill: 'sun'},
  slang: {title: 'Slang', fill: 'coral'},
  internet: {title: 'Internet slang', fill: 'cyan'},
};

export const hskTitle = level => `HSK ${level === 7 ? '7–9' : level}`;

export const HskTag = ({word}) =>
  word.hskLevel ? <Tag title={hskTitle(word.hskLevel)} /> : null;

export const RegisterTag = ({word}) =>
  word.register in REGISTERS ? <Tag {...REGISTERS[word.register]} /> : null;
