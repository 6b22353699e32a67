import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { cleanText } from '../domain/common/textInput.js';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns the debounced searchText, and fieldProps for the SearchField that edits it. */
export function useSearchText() {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const scheduleSearch = useMemo(() => debounce(setSearchText, SEARCH_DEBOUNCE_MS), []);

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(text) {
    setInputText(text);
    scheduleSearch(cleanText(text));
    if (text === '') scheduleSearch.flush();
  }

  return {
    searchText,
    fieldProps: { value: inputText, onChangeText: changeText },
    clearSearch: () => changeText(''),
  };
}
