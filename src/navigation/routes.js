import { createSecondaryScreen } from './secondary-screen.js';
import { JobListScreen } from '../screens/jobs/JobListScreen.js';

/** A tab's name is also its path and the key of its label. */
export const TABS = [
  { name: 'jobs', icon: 'briefcase', component: JobListScreen },
  { name: 'sim', icon: 'hardware-chip', component: createSecondaryScreen('PlanListScreen') },
  { name: 'esim', icon: 'airplane', component: createSecondaryScreen('EsimShopScreen') },
  { name: 'community', icon: 'people', component: createSecondaryScreen('BoardScreen') },
  { name: 'my', icon: 'person', component: createSecondaryScreen('MyScreen') },
];

/** Every tab's stack has all of these, so that Back always returns to where the user came from. */
export const STACK_SCREENS = [
  {
    name: 'JobDetail',
    path: 'job/:jobId',
    component: createSecondaryScreen('JobDetailScreen'),
    hasFooter: true,
  },
  {
    name: 'Applications',
    path: 'applications',
    component: createSecondaryScreen('ApplicationsScreen'),
  },
  { name: 'MyJobs', path: 'job-posts', component: createSecondaryScreen('MyJobsScreen') },
  {
    name: 'NewJob',
    path: 'new-job',
    component: createSecondaryScreen('NewJobScreen'),
    hasFooter: true,
  },
  {
    name: 'EditJob',
    path: 'job/:jobId/edit',
    component: createSecondaryScreen('EditJobScreen'),
    hasFooter: true,
  },
  {
    name: 'Applicants',
    path: 'job/:jobId/applicants',
    component: createSecondaryScreen('ApplicantsScreen'),
  },
  {
    name: 'SimApplication',
    path: 'apply/:planId',
    component: createSecondaryScreen('SimApplicationScreen'),
    hasFooter: true,
  },
  { name: 'SimStatus', path: 'status', component: createSecondaryScreen('SimStatusScreen') },
  { name: 'MyEsims', path: 'orders', component: createSecondaryScreen('MyEsimsScreen') },
  {
    name: 'EsimOrder',
    path: 'order/:orderId',
    component: createSecondaryScreen('EsimOrderScreen'),
  },
  {
    name: 'PostDetail',
    path: 'post/:postId',
    component: createSecondaryScreen('PostDetailScreen'),
    hasFooter: true,
  },
  {
    name: 'NewPost',
    path: 'new-post',
    component: createSecondaryScreen('NewPostScreen'),
    hasFooter: true,
  },
  {
    name: 'EditPost',
    path: 'post/:postId/edit',
    component: createSecondaryScreen('EditPostScreen'),
    hasFooter: true,
  },
  { name: 'MyPosts', path: 'posts', component: createSecondaryScreen('MyPostsScreen') },
  { name: 'Chats', path: 'chats', component: createSecondaryScreen('ChatListScreen') },
  {
    name: 'Chat',
    path: 'chat/:channelId',
    component: createSecondaryScreen('ChatScreen'),
    hasFooter: true,
  },
  {
    name: 'EditProfile',
    path: 'profile',
    component: createSecondaryScreen('EditProfileScreen'),
    hasFooter: true,
  },
  { name: 'BlockedUsers', path: 'blocked', component: createSecondaryScreen('BlockedUsersScreen') },
];
