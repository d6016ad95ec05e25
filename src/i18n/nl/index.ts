import assets from './assets';
import backup from './backup';
import buildings from './buildings';
import common from './common';
import evidence from './evidence';
import exportTexts from './export';
import importTexts from './import';
import maintenance from './maintenance';
import projects from './projects';
import report from './report';
import rooms from './rooms';
import settings from './settings';

export const nl = {
  ...common,
  assets,
  backup,
  buildings,
  evidence,
  export: exportTexts,
  import: importTexts,
  maintenance,
  projects,
  report,
  rooms,
  settings,
};
