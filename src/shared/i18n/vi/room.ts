import type { room as english } from '../en/room'

export const room: typeof english = {
  menu: 'Menu phòng',
  rejoin: 'Tham gia lại',
  tabs: {
    queue: 'Hàng chờ',
    search: 'Tìm bài',
    members: 'Thành viên'
  },
  roles: {
    host: 'Chủ phòng',
    moderator: 'Điều hành viên',
    guest: 'Khách'
  },
  create: {
    title: 'Tạo phòng',
    nameLabel: 'Tên phòng',
    namePlaceholder: 'Tối thứ Sáu',
    submit: 'Tạo phòng'
  },
  join: {
    title: 'Tham gia phòng',
    description: 'Chọn bài ngay trên điện thoại. Không cần tài khoản.',
    codeLabel: 'Mã phòng',
    codePlaceholder: 'ABC234',
    nameLabel: 'Tên của bạn',
    namePlaceholder: 'Hiện trên TV khi bạn hát',
    passwordLabel: 'Mật khẩu',
    passwordRequired: 'Phòng này có mật khẩu. Hãy hỏi chủ phòng.',
    submit: 'Tham gia',
    scan: 'Quét mã QR',
    scanHint: 'Hướng camera vào mã QR của phòng',
    invalidCode: 'Nhập mã phòng gồm {{length}} ký tự hoặc dán liên kết mời',
    pairCodeEntered: 'Mã đó dùng để kết nối TV. Để tham gia, hãy hỏi chủ phòng mã phòng.',
    unrelatedQr: 'Đó không phải mã QR của Songround. Hãy quét mã mời hoặc nhập mã phòng.'
  },
  invite: {
    open: 'Mời',
    title: 'Mời bạn bè',
    description: 'Quét mã QR hoặc nhập mã phòng. Không cần cài ứng dụng.',
    codeLabel: 'Mã phòng',
    qrLabel: 'Mã QR để tham gia phòng',
    share: 'Chia sẻ lời mời',
    copyLink: 'Sao chép liên kết',
    linkCopied: 'Đã sao chép liên kết',
    shareMessage:
      'Vào hát cùng mọi người ở “{{roomName}}” trên Songround (mã {{roomCode}}): {{joinUrl}}',
    passwordNote: 'Khách cũng cần mật khẩu của phòng.',
    lockedNote: 'Phòng đang khóa nên người mới không thể tham gia.'
  },
  leave: {
    open: 'Rời phòng',
    title: 'Rời phòng này?',
    message: 'Các bài đang chờ của bạn sẽ bị xóa khỏi hàng chờ.',
    hostMessage:
      'Các bài đang chờ của bạn sẽ bị xóa khỏi hàng chờ. Phòng vẫn mở và bạn vẫn là chủ phòng khi quay lại.',
    confirm: 'Rời đi'
  },
  alerts: {
    youAreNext: 'Sắp đến lượt bạn',
    songChanged: 'Tiếp theo: {{singerName}} – {{title}}',
    approved: '“{{title}}” đã được duyệt',
    rejected: '“{{title}}” không được duyệt',
    unavailable: 'Không phát được “{{title}}”',
    promoted: 'Bạn đã trở thành điều hành viên'
  },
  queue: {
    empty: 'Chưa có bài nào. Hãy tìm một bài để hát.',
    findSong: 'Tìm bài hát',
    sections: {
      playing: 'Đang phát',
      pending: 'Chờ duyệt ({{songCount}})',
      queued: 'Sắp phát ({{songCount}})',
      finished: 'Vừa kết thúc'
    },
    statuses: {
      pending: 'Chờ duyệt',
      queued: 'Đang chờ',
      playing: 'Đang phát',
      played: 'Đã hát',
      skipped: 'Đã bỏ qua',
      rejected: 'Bị từ chối',
      cancelled: 'Đã hủy',
      unavailable: 'Không phát được'
    },
    actions: {
      approve: 'Duyệt',
      reject: 'Từ chối',
      moveToTop: 'Đưa lên đầu',
      moveUp: 'Chuyển lên',
      moveDown: 'Chuyển xuống',
      cancel: 'Xóa khỏi hàng chờ',
      findVersion: 'Tìm bản khác'
    },
    actionsFor: 'Tùy chọn cho {{title}}',
    dragHandle: 'Sắp xếp lại {{title}}',
    pendingCount_one: '{{count}} bài chờ duyệt',
    pendingCount_other: '{{count}} bài chờ duyệt',
    cancelTitle: 'Xóa bài này khỏi hàng chờ?',
    noWait: 'Kế tiếp',
    wait: 'Khoảng {{duration}} nữa',
    moved: 'Đã chuyển đến vị trí {{position}}',
    rotationNote: 'Đang bật xoay vòng: mọi người lần lượt hát.',
    movedUnderRotation: 'Đã chuyển. Lượt hát vẫn do xoay vòng quyết định.'
  },
  search: {
    queryLabel: 'Tìm bài hát',
    queryPlaceholder: 'Bài hát, ca sĩ hoặc liên kết YouTube',
    clear: 'Xóa nội dung tìm',
    genresLabel: 'Thể loại',
    genres: {
      pop: 'Pop',
      ballad: 'Ballad',
      bolero: 'Bolero',
      rock: 'Rock',
      rap: 'Rap',
      'k-pop': 'K-pop',
      kids: 'Thiếu nhi'
    },
    changeSinger: 'Thêm cho người khác',
    singerLabel: 'Người hát bài bạn sắp thêm',
    singerPlaceholder: 'Bạn, bạn bè hoặc song ca',
    add: 'Thêm',
    added: 'Đã thêm',
    addedToQueue: 'Đã thêm vào hàng chờ',
    sentForApproval: 'Đã gửi để chờ duyệt',
    alreadyQueued: 'Đã có trong hàng chờ',
    approximate: 'Không có bài nào khớp mọi từ. Đây là các bài gần giống nhất.',
    noResults: 'Không tìm thấy bài nào. Hãy thử từ khác hoặc dán liên kết YouTube.',
    emptyCatalog: 'Chưa có bài nào ở đây. Hãy tìm theo tên hoặc dán liên kết YouTube.',
    loadMore: 'Xem thêm',
    searchLive: 'Tìm thêm trên YouTube',
    noLiveResults: 'YouTube không có thêm kết quả nào.',
    attribution: 'Video từ YouTube'
  },
  playback: {
    title: 'Đang phát',
    play: 'Phát',
    pause: 'Tạm dừng',
    skip: 'Bỏ qua',
    replay: 'Phát lại',
    volume: 'Âm lượng',
    progress: 'Tiến trình bài hát',
    paused: 'Đã tạm dừng',
    score: 'Điểm: {{score}}',
    noRatings: 'Không có đánh giá',
    remote: 'Điều khiển TV',
    deviceVolumeNote: 'Hãy chỉnh âm lượng bằng nút trên thiết bị đang phát.',
    phases: {
      idle: 'Chưa phát bài nào',
      upNext: 'Tiếp theo',
      video: 'Đang hát',
      rating: 'Đang chấm điểm'
    },
    commands: {
      pause: '{{name}} đã tạm dừng',
      skip: '{{name}} đã bỏ qua bài',
      replay: '{{name}} đã phát lại'
    },
    pauseReasons: {
      displayBackgrounded:
        'Songround đang chạy nền trên thiết bị của chủ phòng. Bài hát sẽ tiếp tục khi họ quay lại.',
      repeatedUnavailable:
        '{{videoCount}} video liên tiếp không phát được nên hàng chờ đã tạm dừng. Hãy kiểm tra TV mở Songround bằng tên miền, không phải địa chỉ IP.',
      playerConfiguration:
        'YouTube từ chối trình phát trên TV này. Hãy thử lại hoặc dùng màn hình khác.',
      scriptLoad: 'TV không tải được trình phát YouTube. Hãy kiểm tra kết nối mạng của TV.',
      network: 'TV mất kết nối với YouTube. Bài hát vẫn giữ lượt.'
    }
  },
  tv: {
    states: {
      notConnected: 'Chưa kết nối TV',
      connected: 'Đã kết nối TV',
      offline: 'TV mất kết nối',
      waitingForKey: 'Nhấn OK trên điều khiển'
    },
    hints: {
      notConnectedForHost: 'Hãy kết nối TV để phát bài hát.',
      notConnected: 'Các bài sẽ chờ đến khi chủ phòng kết nối TV.',
      offline: 'Hàng chờ sẽ tiếp tục khi TV kết nối lại.',
      waitingForKey: 'TV cần một lần nhấn phím để có thể phát âm thanh.'
    },
    kinds: {
      browser: 'Trình duyệt TV',
      'android-tv': 'Android TV',
      cast: 'Chromecast',
      'in-app': 'Điện thoại hoặc máy tính bảng'
    }
  },
  pair: {
    title: 'Ghép nối TV',
    instructions:
      'Mở {{address}} trong trình duyệt của TV, hoặc mở ứng dụng Songround trên Android TV.',
    scanHint: 'Hướng camera vào mã QR trên TV',
    codeLabel: 'Mã ghép nối',
    codePlaceholder: 'ABCD 2345',
    submitCode: 'Tìm TV',
    question: 'Kết nối “{{displayName}}” với “{{roomName}}”?',
    confirmHint: 'Hãy kiểm tra TV của bạn đang hiện mã này.',
    chooseRoom: 'Phòng',
    connect: 'Kết nối TV',
    invalidCode: 'Nhập mã {{length}} ký tự bên dưới mã QR trên TV',
    roomCodeEntered:
      'Mã đó dùng để vào phòng. TV sẵn sàng ghép nối sẽ hiện mã gồm {{length}} ký tự.',
    joinInstead: 'Vào phòng đó',
    unrelatedQr: 'Đó không phải mã QR của Songround. Hãy quét mã trên TV hoặc nhập mã bên dưới nó.',
    signInRequired: 'Hãy đăng nhập bằng tài khoản chủ phòng để kết nối TV này.',
    roomRequired: 'Bạn chưa có phòng nào đang mở. Hãy tạo phòng rồi kết nối TV này.'
  },
  members: {
    count_one: '{{count}} người',
    count_other: '{{count}} người',
    countWithLimit: '{{memberCount}}/{{limit}} người',
    upgradeNote: 'Phòng của bạn đã đầy. Phòng Premium không giới hạn số người.',
    actionsFor: 'Tùy chọn cho {{name}}',
    actions: {
      promote: 'Đặt làm điều hành viên',
      demote: 'Chuyển thành khách',
      remove: 'Xóa khỏi phòng'
    },
    removeTitle: 'Xóa {{name}} khỏi phòng?',
    removeMessage: 'Các bài đang chờ của họ sẽ bị xóa và họ không thể vào lại phòng này.',
    lockTitle: 'Khóa phòng?',
    lockMessage:
      '{{name}} không có tài khoản và có thể quay lại như khách mới. Khóa phòng sẽ chặn người mới tham gia.'
  },
  settings: {
    title: 'Cài đặt chủ phòng',
    queueSection: 'Quy tắc hàng chờ',
    accessSection: 'Quyền vào phòng',
    requireApproval: {
      label: 'Cần duyệt bài',
      description: 'Bạn hoặc điều hành viên duyệt từng bài'
    },
    perPersonLimit: {
      label: 'Giới hạn mỗi người',
      description: 'Giới hạn số bài của mỗi người trong hàng chờ'
    },
    rotation: {
      label: 'Xoay vòng người hát',
      description: 'Ai cũng đến lượt trước khi có người hát tiếp'
    },
    locked: {
      label: 'Khóa phòng',
      description: 'Người mới không thể tham gia'
    },
    password: {
      label: 'Yêu cầu mật khẩu',
      description: 'Khách mới cần nhập để tham gia'
    },
    scoringOn: {
      label: 'Chấm điểm',
      description: 'Mọi người đánh giá người hát sau mỗi bài'
    },
    songsPerPerson: 'Số bài mỗi người',
    decreaseLimit: 'Giảm giới hạn',
    increaseLimit: 'Tăng giới hạn',
    passwordLabel: 'Mật khẩu phòng',
    passwordSetHint: 'Phòng đã có mật khẩu. Lưu mật khẩu mới để thay thế.',
    passwordUnsetHint: 'Phòng chưa có mật khẩu cho đến khi bạn lưu.',
    savePassword: 'Lưu mật khẩu',
    passwordSaved: 'Đã lưu mật khẩu',
    moderators: 'Điều hành viên',
    noModerators: 'Chưa có điều hành viên. Hãy chọn trong mục Thành viên.',
    endNight: 'Kết thúc buổi hát',
    endTitle: 'Kết thúc buổi hát?',
    endMessage:
      'Nhạc sẽ dừng, phòng sẽ đóng và mọi người sẽ thấy phần tổng kết. Không thể hoàn tác.'
  },
  rating: {
    title: 'Đánh giá',
    open: 'Đánh giá người hát',
    heading: 'Đánh giá {{name}}',
    countdown: 'Còn {{seconds}} giây',
    stars_one: '{{count}} sao',
    stars_other: '{{count}} sao',
    prompt: 'Chạm vào một ngôi sao. Không ai biết bạn chấm bao nhiêu.',
    saved: 'Đã gửi đánh giá. Bạn có thể đổi trước khi hết giờ.',
    ownSong: 'Đây là bài của bạn nên những người khác đang đánh giá.'
  },
  recap: {
    title: 'Tổng kết',
    heading: 'Buổi hát đã khép lại',
    songCount: 'Số bài đã hát',
    timeSung: 'Thời gian hát',
    topSinger: 'Hát nhiều nhất',
    topSong: 'Bài điểm cao nhất',
    topSongDetail: '{{singerName}} · {{score}} điểm',
    songs: 'Các bài trong buổi hát',
    signInPrompt:
      'Chỉ người đã vào phòng mới xem được tổng kết. Hãy đăng nhập nếu bạn đã tham gia.',
    empty: 'Lần này chưa có bài nào được hát trọn.'
  }
}
