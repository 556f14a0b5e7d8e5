import assignmentIcon from '@iconify-icons/material-symbols/assignment-outline-rounded';
import assignmentLateIcon from '@iconify-icons/material-symbols/assignment-late-outline-rounded';
import asteriskIcon from '@iconify-icons/material-symbols/asterisk-outline-rounded';
import barChartIcon from '@iconify-icons/material-symbols/bar-chart-outline-rounded';
import bugReportIcon from '@iconify-icons/material-symbols/bug-report-outline-rounded';
import campaignIcon from '@iconify-icons/material-symbols/campaign-outline-rounded';
import chatBubbleIcon from '@iconify-icons/material-symbols/chat-bubble-outline-rounded';
import checkBoxIcon from '@iconify-icons/material-symbols/check-box-outline-rounded';
import checklistIcon from '@iconify-icons/material-symbols/checklist-outline-rounded';
import codeIcon from '@iconify-icons/material-symbols/code-outline-rounded';
import crownIcon from '@iconify-icons/material-symbols/crown-outline-rounded';
import databaseIcon from '@iconify-icons/material-symbols/database-outline-rounded';
import diamondIcon from '@iconify-icons/material-symbols/diamond-outline-rounded';
import directionsCarIcon from '@iconify-icons/material-symbols/directions-car-outline-rounded';
import flightIcon from '@iconify-icons/material-symbols/flight-outline-rounded';
import gavelIcon from '@iconify-icons/material-symbols/gavel-outline-rounded';
import keyIcon from '@iconify-icons/material-symbols/key-outline-rounded';
import listAltIcon from '@iconify-icons/material-symbols/list-alt-outline-rounded';
import localFireDepartmentIcon from '@iconify-icons/material-symbols/local-fire-department-outline-rounded';
import menuBookIcon from '@iconify-icons/material-symbols/menu-book-outline-rounded';
import paletteIcon from '@iconify-icons/material-symbols/palette-outline-rounded';
import paraglidingIcon from '@iconify-icons/material-symbols/paragliding-outline-rounded';
import rateReviewIcon from '@iconify-icons/material-symbols/rate-review-outline-rounded';
import redeemIcon from '@iconify-icons/material-symbols/redeem-outline-rounded';
import scienceIcon from '@iconify-icons/material-symbols/science-outline-rounded';
import settingsIcon from '@iconify-icons/material-symbols/settings-outline-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import stickyNoteIcon from '@iconify-icons/material-symbols/sticky-note-2-outline-rounded';
import trophyIcon from '@iconify-icons/material-symbols/trophy-outline-rounded';
import warningIcon from '@iconify-icons/material-symbols/warning-outline-rounded';
import type { IconSource } from '../../../shared/ui';

const ICONS_BY_ID: Partial<Record<string, IconSource>> = {
  icon_airplane: flightIcon,
  icon_asterisk: asteriskIcon,
  icon_book: menuBookIcon,
  icon_car: directionsCarIcon,
  icon_chart: barChartIcon,
  icon_chat_bubble: chatBubbleIcon,
  icon_check_box: checkBoxIcon,
  icon_clipboard_issue: assignmentLateIcon,
  icon_code_response: codeIcon,
  icon_code_review: codeIcon,
  icon_color_palette: paletteIcon,
  icon_crown: crownIcon,
  icon_database_storage: databaseIcon,
  icon_diamond: diamondIcon,
  icon_flame: localFireDepartmentIcon,
  icon_gavel: gavelIcon,
  icon_gear: settingsIcon,
  icon_gift: redeemIcon,
  icon_insect: bugReportIcon,
  icon_key: keyIcon,
  icon_list: listAltIcon,
  icon_megaphone: campaignIcon,
  icon_parachute: paraglidingIcon,
  icon_response: rateReviewIcon,
  icon_review: rateReviewIcon,
  icon_star: starIcon,
  icon_sticky_note: stickyNoteIcon,
  icon_test_beaker: scienceIcon,
  icon_test_case: checklistIcon,
  icon_test_plan: scienceIcon,
  icon_test_suite: checklistIcon,
  icon_traffic_cone: warningIcon,
  icon_trophy: trophyIcon,
};

/** Returns the app's closest match for one of the service's work item icons. */
export function getTypeIcon(iconId = ''): IconSource {
  return ICONS_BY_ID[iconId] ?? assignmentIcon;
}
