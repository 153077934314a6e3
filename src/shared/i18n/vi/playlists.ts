import type { playlists as english } from '../en/playlists'

export const playlists: typeof english = {
  title: 'Danh sách phát',
  ownSection: 'Danh sách của bạn',
  followedSection: 'Đang theo dõi',
  new: 'Tạo mới',
  newTitle: 'Danh sách phát mới',
  nameLabel: 'Tên danh sách phát',
  create: 'Tạo danh sách phát',
  empty: 'Hãy tạo một danh sách phát để lưu những bài tủ của bạn.',
  signInPrompt: 'Hãy đăng nhập để lưu danh sách phát. Sau đó bạn sẽ quay lại ngay đây.',
  usage: '{{usedCount}}/{{playlistCount}} danh sách · mỗi danh sách tối đa {{songCount}} bài',
  songCount_one: '{{count}} bài',
  songCount_other: '{{count}} bài',
  followerCount_one: '{{count}} người theo dõi',
  followerCount_other: '{{count}} người theo dõi',
  owner: 'Của {{name}}',
  public: 'Công khai',
  private: 'Riêng tư',
  follow: 'Theo dõi',
  unfollow: 'Bỏ theo dõi',
  limit: {
    free: 'Bạn đã dùng hết {{limit}} danh sách miễn phí. Premium cho phép tới {{premiumLimit}} danh sách.',
    lapsed:
      'Các danh sách của bạn vẫn được giữ, nhưng bạn chỉ tạo thêm được khi có ít hơn {{limit}} danh sách.',
    premium: 'Bạn đã dùng hết {{limit}} danh sách. Hãy xóa bớt để tạo danh sách mới.'
  },
  full: {
    free: 'Danh sách này đã đầy. Bản miễn phí chứa {{limit}} bài; Premium chứa {{premiumLimit}} bài.',
    premium: 'Danh sách này đã đủ {{limit}} bài. Hãy xóa bớt để lưu bài khác.'
  },
  deletion: {
    label: 'Xóa {{name}}',
    title: 'Xóa “{{name}}”?',
    message: 'Người theo dõi cũng sẽ không thấy danh sách này nữa. Không thể hoàn tác.',
    confirm: 'Xóa',
    done: 'Đã xóa danh sách phát'
  },
  detail: {
    title: 'Danh sách phát',
    songs: 'Bài hát',
    rename: 'Đổi tên danh sách phát',
    publicDescription: 'Ai cũng có thể tìm, theo dõi và thấy tên của bạn',
    emptyOwn: 'Khi ở trong phòng, hãy lưu bài vào đây từ mục tìm bài hoặc hàng chờ.',
    emptyOther: 'Chưa có bài nào. Hãy theo dõi danh sách để xem lại sau.',
    notFound: 'Danh sách phát này đã bị xóa hoặc đã chuyển sang riêng tư.',
    unavailableNote: 'Không còn trên YouTube',
    openPlaylists: 'Đến Danh sách phát',
    removed: 'Đã xóa bài hát',
    actions: {
      moveUp: 'Chuyển lên',
      moveDown: 'Chuyển xuống',
      remove: 'Xóa khỏi danh sách phát'
    }
  },
  add: {
    title: 'Thêm từ danh sách phát',
    all: 'Thêm tất cả vào phòng',
    allShort: 'Thêm hết',
    allLabel: 'Thêm hết từ {{name}}',
    song: 'Thêm vào phòng',
    songLabel: 'Thêm {{title}}',
    target: 'Bạn đang ở phòng {{roomName}}',
    noRoom: 'Hãy vào một phòng để thêm các bài này vào hàng chờ.',
    empty: 'Hãy lưu bài khi tìm kiếm hoặc theo dõi một danh sách công khai, chúng sẽ hiện ở đây.',
    added_one: 'Đã thêm {{count}} bài',
    added_other: 'Đã thêm {{count}} bài',
    sentForApproval_one: 'Đã gửi {{count}} bài chờ duyệt',
    sentForApproval_other: 'Đã gửi {{count}} bài chờ duyệt',
    skipped: 'Bỏ qua {{skippedCount}} bài do vượt giới hạn của phòng hoặc không khả dụng.'
  },
  browse: {
    title: 'Danh sách công khai',
    description: 'Tìm và theo dõi danh sách của người khác',
    queryLabel: 'Tìm theo tên',
    empty: 'Chưa ai chia sẻ danh sách phát. Hãy công khai một danh sách của bạn.',
    noResults: 'Không có danh sách công khai nào mang tên đó. Hãy thử ít từ hơn.'
  },
  save: {
    title: 'Lưu vào danh sách phát',
    newPlaylistHint: 'Bài hát sẽ được lưu vào danh sách mới.',
    saved: 'Đã lưu vào {{name}}',
    duplicate: 'Đã có trong {{name}}'
  },
  recap: {
    save: 'Lưu thành danh sách phát',
    open: 'Mở danh sách phát',
    saved: 'Đã lưu thành “{{name}}”',
    truncated_one: 'Mỗi danh sách của bạn chứa {{limit}} bài nên bài cuối không được lưu.',
    truncated_other:
      'Mỗi danh sách của bạn chứa {{limit}} bài nên {{count}} bài cuối không được lưu.'
  }
}
