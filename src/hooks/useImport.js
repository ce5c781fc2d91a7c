import { useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { commitImport, getTemplateDownload, previewImport } from '../services/imports';
import { useApiMutation } from './useApiMutation';
import { useShareDownload } from './useShareDownload';

const RESOURCES_BY_KIND = {
  vehicles: ['vehicles', 'today'],
  users: ['users', 'drivers', 'today'],
  stops: ['runsheets'],
};

/** @param {'vehicles' | 'users' | 'stops'} kind */
export function useImport(kind) {
  const { client } = useAccount();
  const { documentPicker } = useDevice();
  const shareDownload = useShareDownload();
  const commit = useApiMutation(commitImport, RESOURCES_BY_KIND[kind]);
  const [{ file, report }, setUpload] = useState({ file: null, report: null });

  return {
    fileName: file?.name,
    report,

    shareTemplate: () => shareDownload(getTemplateDownload(kind)),

    async chooseFile() {
      const chosenFile = await documentPicker.pickCsvFile();
      if (!chosenFile) return;
      setUpload({ file: chosenFile, report: await previewImport(client, kind, chosenFile) });
    },

    /** The server checks the file again, so the new report can hold errors. */
    async importFile() {
      setUpload({ file, report: await commit(kind, file) });
    },
  };
}
