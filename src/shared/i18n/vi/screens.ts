import type { screens as english } from '../en/screens'

export const screens: typeof english = {
  title: 'Màn hình',
  summary: 'Một màn hình phát tiếng. Các màn hình khác chiếu cùng video và tắt tiếng.',
  empty: 'Chưa có màn hình nào. Hãy thêm một màn hình, hàng chờ sẽ tự phát.',
  limitReached: 'Mỗi phòng có tối đa {{limit}} màn hình. Hãy ngắt bớt một màn hình để thêm.',
  loadFailed: 'Không tải được màn hình. Hãy kiểm tra kết nối rồi thử lại.',
  setPrimary: 'Phát tiếng ở đây',
  primaryChanged: 'Tiếng đang phát trên {{name}}',
  states: {
    primary: 'Đang bật tiếng',
    secondary: 'Đã tắt tiếng',
    waitingForKey: 'Đang chờ bấm phím',
    backgrounded: 'Đang chạy nền',
    offline: 'Mất kết nối'
  },
  disconnect: {
    label: 'Ngắt kết nối',
    title: 'Ngắt kết nối {{name}}?',
    secondaryMessage: 'Màn hình sẽ ngừng chiếu phòng này. Bài hát và hàng chờ không bị ảnh hưởng.',
    failoverMessage: 'Tiếng sẽ chuyển sang {{name}} và bài hát vẫn tiếp tục.',
    lastMessage: 'Bài hát và hàng chờ sẽ đợi đến khi bạn thêm màn hình.'
  },
  add: 'Thêm màn hình',
  moreOptions: 'Truyền hoặc phản chiếu',
  pair: {
    label: 'Ghép nối TV',
    description: 'Dùng mã trên TV thông minh, Android TV hoặc máy tính'
  },
  window: {
    label: 'Phát trên màn hình này',
    description: 'Mở một cửa sổ để kéo sang TV hoặc máy chiếu',
    opening: 'Đang mở cửa sổ…',
    opened: 'Kéo cửa sổ mới sang TV hoặc máy chiếu, rồi bấm vào đó để bật tiếng và toàn màn hình.',
    blocked: 'Trình duyệt đã chặn cửa sổ. Hãy cho phép cửa sổ bật lên ở trang này rồi thử lại.'
  },
  device: {
    label: 'Phát trên thiết bị này',
    description: 'Chiếu video tại đây, nút điều khiển nằm bên cạnh',
    showControls: 'Hiện nút điều khiển',
    hideControls: 'Ẩn nút điều khiển',
    close: 'Dừng phát trên thiết bị này',
    secondaryNote: 'Đã tắt tiếng. Màn hình khác đang phát tiếng.',
    tabs: {
      playback: 'Điều khiển',
      search: 'Thêm bài hát',
      mirror: 'Cách phản chiếu'
    }
  },
  mirror: {
    label: 'Phản chiếu thiết bị này',
    description: 'Chiếu màn hình này lên TV, không dây hoặc qua cáp',
    openSettings: 'Mở cài đặt Truyền',
    settingsHint: 'Chọn TV trong cài đặt Truyền rồi quay lại đây.',
    note: 'Bạn cũng có thể dùng cáp HDMI. Bật Không làm phiền để thông báo không hiện lên TV.',
    controlsHint: 'Chạm vào video để hiện lại nút điều khiển.',
    ratingNote: 'Chạm vào một ngôi sao. Mọi người đều thấy trên TV.',
    steps: {
      ios: {
        first: 'Mở Trung tâm điều khiển.',
        second: 'Chạm vào Phản chiếu màn hình.',
        third: 'Chọn Apple TV hoặc TV có AirPlay.'
      },
      android: {
        first: 'Vuốt từ trên xuống để mở Cài đặt nhanh.',
        second: 'Chạm vào Truyền, Truyền màn hình hoặc Smart View.',
        third: 'Chọn TV của bạn.'
      },
      web: {
        first: 'Chọn “Phát trên màn hình này”.',
        second:
          'Mở Phản chiếu màn hình trên thiết bị Apple, Truyền trên Android, hoặc nhấn Windows + K.',
        third: 'Chọn TV, rồi bấm vào cửa sổ mới để xem toàn màn hình.'
      }
    }
  },
  cast: {
    label: 'Truyền',
    connecting: 'Đang kết nối…',
    connectingHint: 'Đang mở Songround trên TV',
    casting: 'Đang truyền tới {{name}}',
    castingHint: 'TV vẫn phát khi thiết bị này tắt màn hình hoặc rời đi',
    launchFailed: 'Không mở được Songround trên TV. Hãy kiểm tra mạng của TV rồi truyền lại.',
    stopped: 'Đã dừng truyền tới {{name}}. Bài hát và hàng chờ vẫn được giữ.',
    interrupted: '{{name}} bị ứng dụng khác chiếm hoặc mất Wi-Fi. Hãy truyền lại để hát tiếp.',
    otherRoom: '{{name}} đang chiếu một phòng khác.',
    moveTitle: 'Chuyển {{name}} sang phòng này?',
    moveMessage:
      'Thiết bị đang chiếu một phòng khác. Phòng đó vẫn giữ hàng chờ nhưng mất màn hình này.',
    move: 'Chuyển sang đây',
    localNetworkHelp: 'Để tìm Chromecast, Songround cần quyền Mạng cục bộ trong Cài đặt.',
    openSettings: 'Mở Cài đặt',
    availability: {
      loading: 'Đang tìm thiết bị…',
      available: 'Chromecast, Google TV hoặc TV có Google Cast',
      noDevices: 'Chưa tìm thấy thiết bị. Hãy dùng chung Wi-Fi với TV.',
      noDevicesOrPermission: 'Không tìm thấy thiết bị. Hãy dùng chung Wi-Fi với TV.',
      noPlayServices:
        'Cần Dịch vụ Google Play bản mới để truyền. Bạn có thể phản chiếu thiết bị này.',
      unsupportedBrowser:
        'Trình duyệt này không truyền được. Hãy dùng Chrome hoặc ứng dụng Songround.',
      scriptLoadFailed: 'Không tải được Google Cast. Hãy kiểm tra kết nối rồi tải lại trang.'
    }
  },
  tv: {
    unreachableTitle: 'Không kết nối được với Songround',
    unreachableMessage: 'Hãy kiểm tra kết nối Internet của TV. Songround sẽ tự thử lại.'
  }
}
