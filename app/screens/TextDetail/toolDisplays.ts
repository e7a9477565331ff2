import type { IconName, TileColor } from '@/design-system';
import type { StudyTool } from '@/domain/studyPlan/types';

export interface ToolDisplay {
  label: string;
  icon: IconName;
  color: TileColor;
}

export const TOOL_DISPLAYS: Record<StudyTool | 'readBack', ToolDisplay> = {
  practice: { label: 'Practice', icon: 'eyeOff', color: 'blue' },
  typedRecall: { label: 'Type it', icon: 'keyboard', color: 'blue' },
  readBack: { label: 'Read-back', icon: 'speaker', color: 'purple' },
  timer: { label: 'Timer', icon: 'timer', color: 'yellow' },
  recite: { label: 'Recite', icon: 'mic', color: 'red' },
};
