// Every screen except those that can open first. The web build loads these after its first screen.
import '../config/zod.js';

export { OnboardingScreen } from './auth/OnboardingScreen.js';
export { ChatListScreen } from './chat/ChatListScreen.js';
export { ChatScreen } from './chat/ChatScreen.js';
export { BoardScreen } from './community/BoardScreen.js';
export { MyPostsScreen } from './community/MyPostsScreen.js';
export { PostDetailScreen } from './community/PostDetailScreen.js';
export { EditPostScreen, NewPostScreen } from './community/PostFormScreen.js';
export { ApplicantsScreen } from './employer/ApplicantsScreen.js';
export { EditJobScreen, NewJobScreen } from './employer/JobFormScreen.js';
export { MyJobsScreen } from './employer/MyJobsScreen.js';
export { EsimOrderScreen } from './esim/EsimOrderScreen.js';
export { EsimShopScreen } from './esim/EsimShopScreen.js';
export { MyEsimsScreen } from './esim/MyEsimsScreen.js';
export { ApplicationsScreen } from './jobs/ApplicationsScreen.js';
export { JobDetailScreen } from './jobs/JobDetailScreen.js';
export { BlockedUsersScreen } from './moderation/BlockedUsersScreen.js';
export { DeleteAccountScreen } from './my/DeleteAccountScreen.js';
export { EditProfileScreen } from './my/EditProfileScreen.js';
export { HelpScreen } from './my/HelpScreen.js';
export { LegalScreen } from './my/LegalScreen.js';
export { MyScreen } from './my/MyScreen.js';
export { SimApplicationScreen } from './sim/application/SimApplicationScreen.js';
export { PlanListScreen } from './sim/PlanListScreen.js';
export { SimStatusScreen } from './sim/SimStatusScreen.js';
