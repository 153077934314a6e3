import type { stage as english } from '../en/stage'

export const stage: typeof english = {
  connection: {
    connecting: 'Đang kết nối…',
    connectingHint: 'Màn hình này sẽ tự tiếp tục ngay khi kết nối được với Songround.',
    embeddedHint: 'Màn hình này đang vào phòng của bạn. Không cần quét mã.',
    reconnecting: 'Đang kết nối lại…',
    reconnectingHint: 'Hàng chờ vẫn còn nguyên. Buổi hát sẽ tiếp tục khi có mạng.',
    disconnected: 'Màn hình này đã ngắt kết nối',
    disconnectedHint: 'Để phát lại ở đây, hãy thêm nó từ mục Màn hình trong phòng của bạn.',
    replaced: 'Đang phát ở thẻ khác',
    replacedHint: 'Một thẻ Songround mới hơn đang mở. Bạn có thể đóng thẻ này.',
    playHere: 'Phát ở đây'
  },
  pair: {
    title: 'Cùng hát trên màn\u00a0hình\u00a0này',
    openStep: 'Tạo phòng Songround trên điện thoại',
    scanStep: 'Quét mã QR, hoặc nhập mã tại {{address}}',
    confirmStep: 'Chạm {{button}}',
    confirmButton: 'Kết nối TV',
    qrLabel: 'Mã QR để kết nối TV này',
    codeLabel: 'Mã ghép nối'
  },
  sound: {
    invitation: 'Hãy bấm OK hoặc nhấp chuột một lần để bật tiếng',
    windowInvitation: 'Kéo cửa sổ này sang TV hoặc máy chiếu, rồi nhấp để mở toàn màn hình',
    ready: 'Âm thanh đã sẵn sàng',
    blocked: 'Bấm OK trên điều khiển',
    blockedHint:
      'Màn hình này cần một lần bấm để phát tiếng. Không có điều khiển? Hãy chạm vào video.'
  },
  join: {
    title: 'Quét để chọn bài',
    qrLabel: 'Mã QR để vào phòng',
    codeLabel: 'Mã phòng',
    locked: 'Phòng đã khóa',
    password: 'Hỏi chủ phòng mật khẩu'
  },
  room: {
    secondary: 'Tiếng phát ở màn hình khác',
    pendingCount: '{{count}} bài chờ duyệt',
    attribution: 'Video phát từ YouTube'
  },
  idle: {
    queueEmpty: 'Hàng chờ trống – hãy thêm bài từ điện thoại',
    waitingForPrimary: 'Sắp bắt đầu – đang chờ màn hình phát tiếng',
    members: 'Có mặt tối nay',
    moreMembers: '+{{count}} người'
  },
  upNext: {
    title: 'Tiếp theo:',
    later: 'Sau đó',
    nobodyLater: 'Sau bài này micro còn trống. Hãy thêm bài từ điện thoại của bạn.'
  },
  pause: {
    title: 'Đã tạm dừng',
    byMember: '{{name}} đã tạm dừng',
    hint: 'Bấm phát trên điện thoại bất kỳ để tiếp tục.',
    backgroundedHint:
      'Thiết bị phát tiếng đã rời Songround. Hãy mở lại ứng dụng trên đó để tiếp tục.'
  },
  unavailable: {
    title: 'Video không khả dụng',
    hint: '{{name}} ơi, bạn có thể tìm bản khác trên điện thoại.'
  },
  faults: {
    scriptLoad: {
      title: 'Không tải được trình phát YouTube',
      hint: 'Hãy kiểm tra kết nối mạng của màn hình này. Màn hình sẽ tự thử lại.'
    },
    network: {
      title: 'Video ngừng tải',
      hint: 'Kết nối tới YouTube bị mất hoặc quá chậm. Màn hình sẽ tự thử lại.'
    },
    playerConfiguration: {
      title: 'YouTube từ chối màn hình này',
      hint: 'YouTube không nhận ra trang đang phát. Hãy tắt tiện ích bảo vệ quyền riêng tư, hoặc thử màn hình khác.'
    },
    repeatedUnavailable: {
      title: 'Ba video liên tiếp không phát được',
      hint: 'Có thể YouTube đang từ chối màn hình này. Hãy mở Songround bằng tên miền thay vì địa chỉ IP, hoặc thử màn hình khác.'
    }
  },
  retry: {
    button: 'Thử lại',
    turnKept: '{{name}} vẫn giữ lượt hát'
  },
  secondary: {
    failed: 'Màn hình này không phát được video',
    failedHint: 'Bài hát vẫn tiếp tục ở màn hình phát tiếng. Màn hình này sẽ tự thử lại.'
  },
  rating: {
    title: 'Chấm điểm cho {{name}}',
    hint: 'Tặng từ 1 đến 5 sao trên điện thoại của bạn',
    count: 'Số lượt chấm: {{count}}'
  },
  score: {
    label: 'Điểm',
    stars: 'Số sao',
    applause: 'Một tràng pháo tay cho',
    noRatings: 'Không có lượt chấm'
  },
  recap: {
    title: 'Một đêm thật vui!',
    songCount: 'Số bài hát',
    timeSung: 'Thời gian hát',
    minutes: '{{minutes}} phút',
    hoursAndMinutes: '{{hours}} giờ {{minutes}} phút',
    topSinger: 'Hát nhiều nhất',
    topSong: 'Bài điểm cao nhất, do {{name}} hát',
    pairAgain: 'Bắt đầu buổi mới'
  },
  disconnect: {
    title: 'Ngắt kết nối TV này?',
    hint: 'Phòng và hàng chờ vẫn được giữ nguyên.',
    offlineHint: 'Màn hình này đang mất mạng. Bạn có thể ngắt kết nối khi có mạng trở lại.',
    exitHint: 'Bấm Quay lại lần nữa để thoát Songround.',
    stay: 'Giữ kết nối',
    disconnect: 'Ngắt kết nối TV'
  }
}
