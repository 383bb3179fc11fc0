export { GoalSettingsScreen as default } from '../../../../features/goals/goal-screens';
