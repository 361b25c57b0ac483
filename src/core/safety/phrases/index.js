import en from './en';

export const PHRASE_LISTS = { en };
