const GIVEN_NAMES = `
aaron|aron alan|allan|allen alison|allison|allyson amy|aimee ann|anne anna|ana ashley|ashleigh
brian|bryan brittany|britney brook|brooke caitlin|kaitlyn|katelyn|kaitlin carl|karl carol|carole
cary|carrie|kerry catherine|katherine|kathryn cathy|kathy chris|kris claire|clare|clair cory|corey
eric|erik|erick erica|erika gail|gale|gayle gene|jean geoff|jeff geoffrey|jeffrey glen|glenn
greg|gregg haley|hailey|hayley isabel|isabelle|isobel jane|jayne jen|jenn jerry|gerry jo|joe
john|jon kara|cara kate|cate katie|katy kurt|curt lee|leigh leah|lia lewis|louis lily|lilly
lori|laurie lucas|lukas luke|luc lynn|lyn|lynne mark|marc matt|mat may|mae megan|meghan|meagan
mohammed|muhammad|mohamed|mohammad neil|neal nick|nic|nik nicky|nikki|nicki philip|phillip
rachel|rachael rebecca|rebekah sarah|sara sean|shawn|shaun sofia|sophia stephen|steven terry|teri
tom|thom tony|toni zach|zack|zac|zak zoe|zoey`;

const OLDER_AND_REGIONAL_SPELLINGS = `
aye|ay blessed|blest dressed|drest dropped|dropt er|uh erm|um kissed|kist pressed|prest show|shew
stepped|stept stopped|stopt tossed|tost wrapped|wrapt`;

/** Letter names, and words that the dictionary transcribes differently although they sound the same. */
const OTHER_HOMOPHONES = `
your|you're in|inn tier|tear cereal|serial sense|cents|scents prince|prints tense|tents
patience|patients presence|presents assistance|assistants attendance|attendants
residence|residents innocence|innocents be|bee|b see|sea|c gee|g jay|j pea|pee|p cue|queue|q are|r
tea|tee|t you|u why|y`;

/** Spellings of one pronunciation that `HOMOPHONE_GROUPS` lacks, in the same format. */
export const VARIANT_GROUPS = GIVEN_NAMES + OLDER_AND_REGIONAL_SPELLINGS + OTHER_HOMOPHONES;
