export { GoalSetupScreen as default } from '../../features/goals/goal-screens';
