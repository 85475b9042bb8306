import { memo, type ReactElement } from 'react';

import { EditorSheet } from './EditorSheet';
import { FindingList } from './FindingList';
import { LayoutPicker, TemplatePicker } from './LayoutPickers';
import { PhotoActions } from './PhotoActions';
import { ThemePicker } from './ThemePicker';

export const EditorSheets = memo(function EditorSheets(): ReactElement {
  return (
    <>
      <EditorSheet panel="layout" title="Layout">
        <LayoutPicker />
      </EditorSheet>
      <EditorSheet panel="addSlide" title="Add slide" closeLabel="Cancel">
        <TemplatePicker />
      </EditorSheet>
      <EditorSheet panel="photo" title="Photo" closeLabel="Cancel">
        <PhotoActions />
      </EditorSheet>
      <EditorSheet panel="theme" title="Theme">
        <ThemePicker />
      </EditorSheet>
      <EditorSheet panel="findings" title="Things to check">
        <FindingList />
      </EditorSheet>
    </>
  );
});
